import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {LiveText} from '../../components/LiveText';
import {Segments} from '../../components/Segments';
import {Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {Heading, SupportingText} from '../../components/Typography';
import {MAX_SERVINGS} from '../../domain/recipes/servings';
import {DIETS, EQUIPMENT} from '../../domain/recipes/tags';
import {useWords} from '../../i18n/useWords';
import {selectSuitedCount} from '../../redux/features/household/selectors';
import {changeSetting, updateSetting} from '../../redux/features/settings/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {CheckChip, CheckChips} from './CheckChip';
import {HiddenDishes} from './HiddenDishes';
import {EQUIPMENT_ICONS} from './icons';
import {LeftOutFoods} from './LeftOutFoods';

const People = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const people = useAppSelector((state) => state.settings.people);
  // A step down from one person unsets the number.
  const step = (direction: number): void =>
    void dispatch(
      updateSetting('people', (now) => {
        const next = Math.min((now ?? 0) + direction, MAX_SERVINGS);
        return next > 0 ? next : null;
      }),
    );

  return (
    <View style={layout.spread}>
      <Heading>{t('household.howMany')}</Heading>
      <Stepper
        value={people ? t('household.people', {count: people}) : t('household.anyNumber')}
        down={{label: t('household.fewerPeople'), possible: people !== null}}
        up={{label: t('household.morePeople'), possible: people !== MAX_SERVINGS}}
        onStep={step}
      />
    </View>
  );
};

const SuitedCount = (): ReactElement => {
  const {t} = useWords();
  const counts = useAppSelector(selectSuitedCount);
  return <LiveText>{t('household.fitting', counts)}</LiveText>;
};

export const HouseholdSheet = (): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const diet = useAppSelector((state) => state.settings.diet);

  return (
    <Sheet title={t('household.title')} closeLabel={t('household.done')}>
      <SuitedCount />
      <People />
      <View style={layout.stack}>
        <Heading>{t('diet.title')}</Heading>
        <Segments
          label={t('diet.title')}
          segments={[null, ...DIETS].map((value) => ({
            value,
            label: t(`diet.${value ?? 'anything'}`),
          }))}
          selected={diet}
          onSelect={(value) => void dispatch(changeSetting('diet', value))}
        />
      </View>
      <View role="group" aria-label={t('household.leaveOut')} style={styles.section}>
        <Heading>{t('household.leaveOut')}</Heading>
        <LeftOutFoods />
        <SupportingText>{t('household.checkLabels')}</SupportingText>
      </View>
      <View role="group" aria-label={t('household.missing')} style={styles.section}>
        <Heading>{t('household.missing')}</Heading>
        <CheckChips>
          {EQUIPMENT.map((item) => (
            <CheckChip
              key={item}
              label={t(`equipment.${item}`)}
              icon={EQUIPMENT_ICONS[item]}
              list="missingEquipment"
              item={item}
            />
          ))}
        </CheckChips>
      </View>
      <View style={styles.section}>
        <Heading>{t('household.hidden')}</Heading>
        <HiddenDishes />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  section: {gap: 8, marginTop: 8},
});
