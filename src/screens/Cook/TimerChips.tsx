import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Countdown} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import type {Cook} from '../../domain/cooking/cook';
import type {Recipe, Step} from '../../domain/recipes/types';
import {stepTimers} from '../../domain/steps/stepTimers';
import {nudgesFor} from '../../domain/timers/nudges';
import type {StepRef, TimerRequest} from '../../domain/timers/timer';
import {timerOfChip} from '../../domain/timers/timerList';
import {lengthOfTime} from '../../i18n/phrases';
import {selectChipLabel, startChipTimer} from '../../redux/features/timers/chips';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface ChipProps {
  request: Omit<TimerRequest, 'label'> & {stepRef: StepRef};
  testID: string | undefined;
}

const TimerChip = ({request, testID}: ChipProps): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => timerOfChip(state.timers.list, request.stepRef));
  const label = useAppSelector((state) => selectChipLabel(state, request.stepRef));
  const length = lengthOfTime(t, request.totalSec);
  const color = timer ? colors.onPrimaryContainer : colors.onAccent;

  return (
    <Touchable
      testID={testID}
      aria-label={timer ? undefined : t('cook.startTimer', {label, length})}
      onPress={() => dispatch(startChipTimer(request))}
      style={[styles.chip, {backgroundColor: timer ? colors.primaryContainer : colors.accent}]}
    >
      <Icon name={timer ? 'timer-outline' : 'play'} color={color} />
      <View style={[layout.wrap, layout.shrink, styles.words]}>
        {timer ? (
          <Countdown timer={timer} style={[styles.time, {color}]} />
        ) : (
          <Text variant="titleMedium" style={[layout.digits, styles.time, {color}]}>
            {length}
          </Text>
        )}
        <Text variant="bodyLarge" style={[layout.shrink, {color}]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

interface Props {
  recipe: Recipe;
  step: Step;
  cook: Cook;
  isCurrent: boolean;
}

export const TimerChips = ({recipe, step, cook, isCurrent}: Props): ReactElement | null => {
  const durations = stepTimers(recipe, step);
  if (durations.length === 0) return null;

  return (
    <View style={layout.wrap}>
      {durations.map((time, chip) => (
        <TimerChip
          key={chip}
          testID={isCurrent ? 'timer-chip' : undefined}
          request={{
            totalSec: time.seconds,
            nudges: nudgesFor(time),
            stepRef: {cookId: cook.id, step: step.order, chip},
          }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: 8,
    minHeight: 56,
    maxWidth: '100%',
    borderRadius: 28,
    paddingLeft: 16,
    paddingRight: 20,
    paddingVertical: 6,
  },
  words: {rowGap: 0},
  time: {fontSize: 20},
});
