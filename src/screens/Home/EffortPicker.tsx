import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Segments} from '../../components/Segments';
import {Heading} from '../../components/Typography';
import {EFFORTS} from '../../domain/recipes/tags';
import {effortToggled} from '../../redux/features/picks/slice';
import {selectMatchCounts} from '../../redux/features/recipes/summaries';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

export const EffortPicker = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const effort = useAppSelector((state) => state.picks.effort);
  const counts = useAppSelector(selectMatchCounts);

  const segments = EFFORTS.map((value) => {
    const name = t(`effort.${value}`);
    const caption = t(`effortTime.${value}`);
    const count = counts[value];
    return {
      value,
      label: `${name} · ${count}`,
      caption,
      spokenLabel: `${name}, ${caption}, ${t('home.recipes', {count})}`,
    };
  });

  return (
    <View style={styles.section}>
      <Heading>{t('home.effort')}</Heading>
      <Segments
        label={t('home.effort')}
        segments={segments}
        selected={effort}
        onSelect={(value) => dispatch(effortToggled(value))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: 6},
});
