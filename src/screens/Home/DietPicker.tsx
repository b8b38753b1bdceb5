import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Segments} from '../../components/Segments';
import {Touchable} from '../../components/Touchable';
import {type Diet, DIETS} from '../../domain/recipes/tags';
import {changeSetting} from '../../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** A chip beside its children, which unfolds the choice of diet beneath them. */
export const DietPicker = ({children}: {children: ReactNode}): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const diet = useAppSelector((state) => state.settings.diet);
  const [open, setOpen] = useState(false);
  const ink = diet ? colors.onPrimary : colors.onSurfaceVariant;
  const nameOf = (value: Diet | null): string => t(`diet.${value ?? 'anything'}`);

  const choose = (value: Diet | null): void => {
    setOpen(false);
    void dispatch(changeSetting('diet', value));
  };

  return (
    <>
      <View style={layout.spread}>
        {children}
        <Touchable
          aria-expanded={open}
          aria-label={t('diet.current', {diet: nameOf(diet)})}
          onPress={() => setOpen(!open)}
        >
          <View
            style={[styles.chip, {backgroundColor: diet ? colors.primary : colors.surfaceVariant}]}
          >
            <Icon name="sprout" color={ink} size={18} />
            <Text variant="labelLarge" style={{color: ink}}>
              {diet ? nameOf(diet) : t('diet.title')}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} color={ink} size={18} />
          </View>
        </Touchable>
      </View>
      {open && (
        <Segments
          label={t('diet.title')}
          segments={[null, ...DIETS].map((value) => ({value, label: nameOf(value)}))}
          selected={diet}
          onSelect={choose}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: 16,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
});
