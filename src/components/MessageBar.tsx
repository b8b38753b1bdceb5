import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Portal, Snackbar, Text} from 'react-native-paper';

import {useWords} from '../i18n/useWords';
import {type Message, messageChanged} from '../redux/features/app/slice';
import {useAppDispatch} from '../redux/hooks';
import {MIN_TOUCH} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {useMessageLift} from './messageLift';
import {useTap} from './useTap';

const SHOWN_FOR_MS = 6000;
/** Clears the buttons of a sheet, which may be open over any screen. */
const LEAST_LIFT = 80;
/** With less room than this for the text, at its usual size, Undo moves below it. */
const SHORTEST_LINE = 140;

export const MessageBar = ({message}: {message: Message}): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const {fontScale} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const bottom = Math.max(LEAST_LIFT, useMessageLift());
  const {text, undo} = message;
  const [shown, setShown] = useState({message, turn: 0});
  if (shown.message !== message) setShown({message, turn: shown.turn + 1});

  // Paper would also close on a tap on Undo that the double-tap rule has refused.
  useEffect(() => {
    const timeout = setTimeout(() => dispatch(messageChanged(null)), SHOWN_FOR_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, message]);

  const onUndo = useTap(() => {
    dispatch(messageChanged(null));
    if (undo) dispatch(undo);
  });

  // A portal that opens later stands above an open dialog or sheet.
  return (
    <Portal key={shown.turn}>
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={() => undefined}
        action={undo && {label: t('common.undo'), onPress: onUndo, contentStyle: styles.action}}
        wrapperStyle={[{bottom}, !undo && styles.untouchable]}
        style={[styles.bar, !undo && styles.untouchable]}
        contentStyle={[styles.words, {flexBasis: SHORTEST_LINE * fontScale}]}
      >
        <Text variant="bodyMedium" style={{color: colors.inverseOnSurface}}>
          {text}
        </Text>
      </Snackbar>
    </Portal>
  );
};

const styles = StyleSheet.create({
  bar: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  // In a browser, 'auto' keeps the longest word whole.
  words: {flexShrink: 1, minWidth: 'auto'},
  untouchable: {pointerEvents: 'none'},
  action: {minHeight: MIN_TOUCH},
});
