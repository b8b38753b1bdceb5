import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Touchable} from '../../components/Touchable';
import type {Timer} from '../../domain/timers/timer';
import {useWords} from '../../i18n/useWords';
import {showTimerStep} from '../../redux/features/timers/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {MIN_TOUCH} from '../../styles/layout';

interface Props {
  timer: Timer;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A timer's name and time, which lead to its step if it has one. */
export const StepLink = ({timer, style, children}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();

  return timer.stepRef ? (
    <Touchable
      accessibilityHint={t('timers.showStep')}
      onPress={() => dispatch(showTimerStep(timer))}
      style={[styles.row, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{children}</View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH, borderRadius: 8},
});
