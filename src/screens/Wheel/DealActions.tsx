import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {preloadPictures} from '../../device/dishPictures';
import type {RecipeSummary} from '../../domain/recipes/types';
import {type Deal, dealAnew, dealLooser, dealWithout, hasFewMatches} from '../../domain/spin/deal';
import {useWords} from '../../i18n/useWords';
import {goHome} from '../../navigation/routes';
import {messageChanged} from '../../redux/features/app/slice';
import {useAppDispatch} from '../../redux/hooks';
import type {IconName} from '../../styles/iconNames';
import {usePalette} from '../../styles/themes';
import type {Visit} from './visit';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Its icon stands over its label, so that three share a row in every language. */
const Action = ({icon, label, onPress}: ActionProps): ReactElement => {
  const {primary} = usePalette();
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon name={icon} color={primary} size={20} />
      <Text variant="labelLarge" style={[styles.label, {color: primary}]}>
        {label}
      </Text>
    </Touchable>
  );
};

interface Props {
  deal: Deal;
  visit: Visit;
  shown?: RecipeSummary;
  onDeal?: (deal: Deal, rejected?: RecipeSummary) => void;
}

/** The ways to another wheel. One with nothing to deal is not offered. */
export const DealActions = ({deal, visit, shown, onDeal}: Props): ReactElement => {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const without = shown && dealWithout(deal, shown.id);
  const anew = dealAnew(deal);
  const canLoosen = visit.isFromHome && hasFewMatches(deal);
  const looser = canLoosen ? dealLooser(deal) : null;

  useEffect(() => {
    preloadPictures([without, anew, looser].flatMap((next) => next?.candidates ?? []));
  }, [without, anew, looser]);

  const loosen = (): void => {
    if (looser) return onDeal?.(looser);
    dispatch(messageChanged({text: t('wheel.allLoose')}));
    goHome(navigation);
  };

  return (
    <View style={styles.actions}>
      {without && (
        <Action
          icon="close"
          label={t('wheel.notThisOne')}
          onPress={() => onDeal?.(without, shown)}
        />
      )}
      {anew && (
        <Action icon="shuffle-variant" label={t('wheel.newWheel')} onPress={() => onDeal?.(anew)} />
      )}
      {canLoosen && <Action icon="tune-variant" label={t('wheel.loosen')} onPress={loosen} />}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -8},
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 4,
    paddingVertical: 3,
  },
  label: {fontSize: 13, lineHeight: 18, letterSpacing: 0, textAlign: 'center'},
});
