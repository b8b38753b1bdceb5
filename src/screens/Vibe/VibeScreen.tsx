import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {watchInFront} from '../../device/appState';
import {MIN_MEALS_FOR_PROFILE, PERIODS} from '../../domain/taste/tasteProfile';
import {useWords} from '../../i18n/useWords';
import {selectTasteProfile} from '../../redux/features/history/selectors';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {TasteCharts} from './TasteCharts';
import {TooFewMeals} from './TooFewMeals';

const MINUTE_MS = 60_000;

export const VibeScreen = (): ReactElement => {
  const {t} = useWords();
  const [days, setDays] = useState<number | null>(30);
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const readClock = (): void =>
        setNow((before) => (Math.abs(Date.now() - before) < MINUTE_MS ? before : Date.now()));
      readClock();
      return watchInFront(readClock);
    }, []),
  );
  const profile = useAppSelector((state) => selectTasteProfile(state, days, now));

  return (
    <Screen title={t('taste.title')}>
      <View style={[layout.column, styles.periods]}>
        <Segments
          label={t('taste.period')}
          segments={PERIODS.map((value) => ({
            value,
            label: value === null ? t('taste.allTime') : t('taste.days', {days: value}),
          }))}
          selected={days}
          onSelect={setDays}
        />
      </View>
      {profile.mealCount < MIN_MEALS_FOR_PROFILE ? (
        <TooFewMeals days={days} now={now} onChoosePeriod={setDays} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={[layout.column, styles.charts]}>
          <TasteCharts profile={profile} />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  periods: {paddingBottom: 8},
  charts: {paddingTop: 8},
});
