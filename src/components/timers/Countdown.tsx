import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, Text as Span, type TextStyle} from 'react-native';
import {Text} from 'react-native-paper';

import {clockFace} from '../../domain/timers/clockFace';
import type {Timer} from '../../domain/timers/timer';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {useSecondsLeft} from './useSecondsLeft';

/** A time cannot wrap, and at its largest must still fit the narrowest phone. */
export const MOST_DIGIT_GROWTH = 1.6;

interface Props {
  timer: Timer;
  /** Digits alone, for where there is no room for words. */
  brief?: boolean;
  /** It is out of view, and need not count. */
  still?: boolean;
  style?: StyleProp<TextStyle>;
}

export const Countdown = ({timer, brief, still, style}: Props): ReactElement => {
  const {t} = useWords();
  const left = useSecondsLeft(timer, still);
  const time = clockFace(Math.abs(left));

  const describe = (): string => {
    if (brief) return left < 0 ? `−${time}` : time;
    if (timer.state === 'paused') return t('timers.paused', {time});
    if (left <= 0) return t('timers.endedAgo', {time});
    return left <= timer.checkSec ? t('timers.checkNow', {time}) : time;
  };
  const [before, after] = describe().split(time);

  return (
    <Text
      role="timer"
      maxFontSizeMultiplier={MOST_DIGIT_GROWTH}
      variant="titleMedium"
      style={[layout.digits, layout.shrink, style]}
    >
      {before ? <Span style={styles.words}>{before}</Span> : null}
      {time}
      {after ? <Span style={styles.words}>{after}</Span> : null}
    </Text>
  );
};

const styles = StyleSheet.create({
  // However large the digits are.
  words: {fontSize: 16, fontWeight: '500'},
});
