import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {MAX_DISHES} from '../../domain/cooking/cook';
import {useWords} from '../../i18n/useWords';
import {goHome} from '../../navigation/routes';
import {selectCooksUnderWay} from '../../redux/features/cooks/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {BAR_INSET} from './barInset';

/** Spelled out until there are tabs, which need the room. */
export const AddDishButton = (): ReactElement | null => {
  const {t} = useWords();
  const colors = usePalette();
  const navigation = useNavigation();
  const dishes = useAppSelector((state) => selectCooksUnderWay(state).length);
  if (dishes >= MAX_DISHES) return null;

  return (
    <Touchable
      aria-label={t('cook.addDish')}
      onPress={() => goHome(navigation)}
      style={[styles.button, {backgroundColor: BAR_INSET}]}
    >
      <Icon name="plus" color={colors.onBar} size={20} />
      {dishes < 2 && (
        <Text variant="labelLarge" style={[layout.shrink, styles.label, {color: colors.onBar}]}>
          {t('cook.addDish')}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: 22,
    paddingHorizontal: 10,
  },
  label: {paddingHorizontal: 4},
});
