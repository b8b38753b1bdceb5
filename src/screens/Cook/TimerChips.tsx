import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Countdown} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import {type Cook, cookOf} from '../../domain/cooking/cook';
import type {Recipe, Step} from '../../domain/recipes/types';
import {findDurations} from '../../domain/steps/durations';
import type {StepRef, TimerRequest} from '../../domain/timers/timer';
import {timerOfChip} from '../../domain/timers/timerList';
import {lengthOfTime} from '../../i18n/phrases';
import {startTimer} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface ChipProps {
  request: TimerRequest & {stepRef: StepRef};
  testID: string | undefined;
}

const TimerChip = ({request, testID}: ChipProps): ReactElement => {
  const {t} = useTranslation();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => timerOfChip(state.timers.list, request.stepRef));
  const length = lengthOfTime(t, request.totalSec);
  const color = timer ? colors.onPrimaryContainer : colors.onAccent;

  return (
    <Touchable
      testID={testID}
      aria-label={timer ? undefined : t('cook.startTimer', {label: request.label, length})}
      onPress={() => void dispatch(startTimer(request))}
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
          {request.label}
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

export const TimerChips = memo(function TimerChips({
  recipe,
  step,
  cook,
  isCurrent,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const durations = findDurations(step.text, recipe.language);
  if (durations.length === 0) return null;

  return (
    <View style={layout.wrap}>
      {durations.map(({seconds, fromSeconds}, chip) => (
        <TimerChip
          key={chip}
          testID={isCurrent ? 'timer-chip' : undefined}
          request={{
            label:
              step.timerNames[chip] ??
              t('cook.timerName', {title: recipe.shortTitle, step: step.order + 1}),
            totalSec: seconds,
            checkSec: seconds - (fromSeconds ?? seconds),
            stepRef: {cook: cookOf(cook), step: step.order, chip},
          }}
        />
      ))}
    </View>
  );
});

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
