import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';

import {type Message, messageChanged} from '../redux/features/app/slice';
import {useAppDispatch} from '../redux/hooks';
import {MIN_TOUCH} from '../styles/layout';
import {useMessageLift} from './messageLift';
import {useTap} from './useTap';

const SHOWN_FOR_MS = 6000;
const ABOVE_BUTTONS = 80;

export const MessageBar = ({message}: {message: Message}): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const bottom = ABOVE_BUTTONS + useMessageLift();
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
        style={!undo && styles.untouchable}
      >
        {text}
      </Snackbar>
    </Portal>
  );
};

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  action: {minHeight: MIN_TOUCH},
});
