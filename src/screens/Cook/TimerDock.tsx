import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';

import {useLiftsMessages} from '../../components/messageLift';
import type {Recipe} from '../../domain/recipes/types';
import {stepTimers} from '../../domain/steps/stepTimers';
import type {Timer} from '../../domain/timers/timer';
import {bySoonest, isActive} from '../../domain/timers/timerList';
import {sheetChanged} from '../../redux/features/app/slice';
import {selectSoonestTimer, selectTabIds} from '../../redux/features/cooks/selectors';
import {selectTimerName} from '../../redux/features/timers/selectors';
import {showTimerStep} from '../../redux/features/timers/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {TimerChip} from './TimerChip';
import {TimerPill} from './TimerPill';

const OtherTimer = ({timer, big}: {timer: Timer; big: boolean}): ReactElement => {
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectTimerName(state, timer));
  return (
    <TimerPill
      testID="running-timer"
      time={timer}
      name={name}
      big={big}
      tone={{fill: colors.primaryContainer, ink: colors.onPrimaryContainer}}
      onPress={() =>
        timer.stepRef ? dispatch(showTimerStep(timer)) : dispatch(sheetChanged('timers'))
      }
    />
  );
};

interface Props {
  recipe: Recipe;
  cookId: string;
  step: number;
  big: boolean;
  /** A column beside the step, and not a row under it. */
  beside: boolean;
}

/** Always in view: this step's chips, and then each timer that no chip or tab is showing. */
export const TimerDock = ({recipe, cookId, step, big, beside}: Props): ReactElement | null => {
  const colors = usePalette();
  const current = recipe.steps[step];
  const chips = current ? stepTimers(recipe, current) : [];

  const others = useAppSelector((state) => {
    const tabs = big ? [] : selectTabIds(state, cookId).filter((id) => id !== cookId);
    const onTabs = tabs.map((id) => selectSoonestTimer(state, id));
    const isChip = ({stepRef: ref}: Timer): boolean =>
      ref?.cookId === cookId && ref.step === step && ref.chip < chips.length;
    return bySoonest(state.timers.list).filter(
      (timer) => isActive(timer) && !isChip(timer) && !onTabs.includes(timer),
    );
  }, shallowEqual);

  const isEmpty = chips.length + others.length === 0;
  const liftMessages = useLiftsMessages(!isEmpty && !beside);
  if (isEmpty) return null;

  return (
    <ScrollView
      onLayout={liftMessages}
      style={[
        styles.dock,
        beside ? styles.beside : styles.below,
        {borderColor: colors.outlineVariant},
      ]}
      contentContainerStyle={[layout.column, styles.pills, beside && styles.flush]}
    >
      {chips.map((stated, chip) => (
        <TimerChip key={chip} stated={stated} stepRef={{cookId, step, chip}} big={big} />
      ))}
      {others.map((timer) => (
        <OtherTimer key={timer.id} timer={timer} big={big} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  dock: {flexGrow: 0, flexShrink: 0},
  below: {maxHeight: '50%', borderTopWidth: StyleSheet.hairlineWidth},
  beside: {width: 220},
  flush: {paddingLeft: 0},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 6},
});
