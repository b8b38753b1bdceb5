import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {useDismissKey} from '../device/useDismissKey';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {ActionButton} from './ActionButton';
import {useTakeFocus} from './useTakeFocus';
import {Aside, Heading} from './Typography';

interface Props {
  title: string;
  onDismiss: () => void;
  /** A tap beside it does nothing. */
  insistent?: boolean;
  children: ReactNode;
}

const DialogSurface = ({title, children}: Omit<Props, 'onDismiss'>): ReactElement => (
  <View
    ref={useTakeFocus()}
    tabIndex={-1}
    role="dialog"
    aria-modal
    aria-label={title}
    style={[styles.surface, {backgroundColor: usePalette().elevation.level3}]}
  >
    <ScrollView contentContainerStyle={styles.content}>
      <Heading variant="titleLarge">{title}</Heading>
      {children}
    </ScrollView>
  </View>
);

/** Drawn in the app and not as a native modal, so that a ringing timer shows above it. */
export const Dialog = ({onDismiss, insistent, ...props}: Props): ReactElement => {
  const {t} = useTranslation();
  useDismissKey(onDismiss);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        dismissable={!insistent}
        dismissableBackButton
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.frame}
      >
        <DialogSurface {...props} />
      </Modal>
    </Portal>
  );
};

interface ConfirmProps extends Omit<Props, 'children'> {
  explanation: string;
  confirmLabel: string;
  confirmFirst?: boolean;
  onConfirm: () => void;
}

export const ConfirmDialog = ({
  explanation,
  confirmLabel,
  confirmFirst,
  onConfirm,
  ...props
}: ConfirmProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Dialog {...props}>
      <Aside variant="bodyLarge">{explanation}</Aside>
      <View style={[layout.wrap, confirmFirst ? styles.reversed : styles.actions]}>
        <ActionButton look="text" label={t('common.cancel')} onPress={props.onDismiss} />
        <ActionButton look="danger" label={confirmLabel} onPress={onConfirm} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '90%', borderRadius: 28},
  surface: {flexShrink: 1, borderRadius: 28, outlineWidth: 0},
  content: {padding: 20, gap: 16},
  actions: {justifyContent: 'flex-end'},
  reversed: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
});
