import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Portal, Snackbar} from 'react-native-paper';

import {messageChanged} from '../redux/features/app/slice';
import {useAppDispatch, useAppSelector} from '../redux/hooks';

const SHOWN_FOR_MS = 6000;

export const MessageBar = (): ReactElement | null => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.app.message);
  if (!message) return null;

  // A portal that opens later stands above an open dialog or sheet.
  return (
    <Portal key={message}>
      <Snackbar
        visible
        duration={SHOWN_FOR_MS}
        onDismiss={() => dispatch(messageChanged(null))}
        wrapperStyle={styles.aboveButtons}
      >
        {t(`message.${message}`)}
      </Snackbar>
    </Portal>
  );
};

const styles = StyleSheet.create({
  aboveButtons: {bottom: 80, pointerEvents: 'none'},
});
