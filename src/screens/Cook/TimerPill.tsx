import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Icon} from '../../components/Icon';
import {Countdown, MOST_DIGIT_GROWTH} from '../../components/timers/Countdown';
import {Touchable} from '../../components/Touchable';
import {clockFace} from '../../domain/timers/clockFace';
import type {Timer} from '../../domain/timers/timer';
import type {IconName} from '../../styles/iconNames';
import {layout} from '../../styles/layout';
import type {Tone} from '../../styles/themes';

/** As a share of the font's size. */
const DIGIT_WIDTH = 0.56;

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  /** A timer that counts, or the length of one that is yet to start. */
  time: Timer | string;
  name: string;
  icon?: IconName;
  tone: Tone;
  big: boolean;
}

export const TimerPill = ({time, name, icon, tone, big, ...props}: Props): ReactElement => {
  const {fontScale} = useWindowDimensions();
  const ink = {color: tone.ink};
  const fontSize = big ? 40 : 24;
  const digits = [layout.digits, layout.centeredText, {fontSize, lineHeight: fontSize + 4}, ink];
  // The time alone claims room, so that a long name wraps and pushes no timer out of view.
  const longest = typeof time === 'string' ? time : clockFace(Math.ceil(time.totalSec));
  const flexBasis =
    longest.length * DIGIT_WIDTH * fontSize * Math.min(fontScale, MOST_DIGIT_GROWTH) +
    (icon ? 48 : 24);

  return (
    <View style={[styles.place, {flexBasis}]}>
      <Touchable style={[styles.pill, {backgroundColor: tone.fill}]} {...props}>
        {icon && <Icon name={icon} color={tone.ink} />}
        <View style={styles.words}>
          {typeof time === 'string' ? (
            <Text maxFontSizeMultiplier={MOST_DIGIT_GROWTH} style={digits}>
              {time}
            </Text>
          ) : (
            <Countdown timer={time} style={digits} />
          )}
          <Text variant={big ? 'titleMedium' : 'labelLarge'} style={[styles.name, ink]}>
            {name}
          </Text>
        </View>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  // In a browser, 'auto' keeps the longest word whole.
  place: {flexGrow: 1, minWidth: 'auto', maxWidth: '100%'},
  pill: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 4,
    minHeight: 52,
    borderRadius: 16,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
  },
  name: {flexShrink: 1, letterSpacing: 0, lineHeight: 18, textAlign: 'center'},
});
