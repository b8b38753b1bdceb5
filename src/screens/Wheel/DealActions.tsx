import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {type Deal, dealAnew, dealLooser, dealWithout, hasFewMatches} from '../../domain/spin/deal';
import {goHome} from '../../navigation/routes';

interface Props {
  deal: Deal;
  winnerId: string | undefined;
  onDeal: (deal: Deal) => void;
}

/** The ways to another wheel. One with nothing to deal is not offered. */
export const DealActions = ({deal, winnerId, onDeal}: Props): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const without = useMemo(() => winnerId && dealWithout(deal, winnerId), [deal, winnerId]);
  const anew = useMemo(() => dealAnew(deal), [deal]);

  const loosen = (): void => {
    const looser = dealLooser(deal);
    if (looser) onDeal(looser);
    else goHome(navigation);
  };

  return (
    <View style={styles.actions}>
      {without && (
        <ActionButton
          look="text"
          icon="close"
          label={t('wheel.notThisOne')}
          onPress={() => onDeal(without)}
        />
      )}
      {anew && (
        <ActionButton
          look="text"
          icon="shuffle-variant"
          label={t('wheel.newWheel')}
          onPress={() => onDeal(anew)}
        />
      )}
      {hasFewMatches(deal) && (
        <ActionButton look="text" icon="tune-variant" label={t('wheel.loosen')} onPress={loosen} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8},
});
