import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';

import {useDismissKey} from '../device/useDismissKey';
import {useWords} from '../i18n/useWords';
import {layout} from '../styles/layout';
import {usePalette} from '../styles/themes';
import {ActionButton} from './ActionButton';
import {useCover} from './CoveredBy';
import {SupportingText, Title} from './Typography';
import {useTakeFocus} from './useTakeFocus';
import {useTap} from './useTap';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Paper's modal has no role or name of its own. */
const Body = ({title, children}: Omit<Props, 'onDismiss'>): ReactElement => (
  <View
    ref={useTakeFocus()}
    tabIndex={-1}
    role="dialog"
    aria-modal
    accessibilityViewIsModal
    aria-label={title}
    style={styles.body}
  >
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Title>{title}</Title>
      {children}
    </ScrollView>
  </View>
);

/**
 * Drawn in the app and not as a native modal, so that a ringing timer stays in reach. It is built
 * on Paper's modal, since Paper's dialog names its backdrop in English only.
 */
export const Dialog = ({onDismiss, ...props}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  useDismissKey(onDismiss);
  useCover('dialog');
  return (
    <Portal>
      <Modal
        visible
        onDismiss={useTap(onDismiss)}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.frame, {backgroundColor: colors.elevation.level3}]}
      >
        <Body {...props} />
      </Modal>
    </Portal>
  );
};

interface ConfirmProps extends Omit<Props, 'children'> {
  explanation: string;
  confirmLabel: string;
  /** For a second question, whose button should stand where the first one's did not. */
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
  const {t} = useWords();
  return (
    <Dialog {...props}>
      <SupportingText variant="bodyLarge">{explanation}</SupportingText>
      <View style={[layout.wrap, confirmFirst ? styles.reversed : styles.actions]}>
        <ActionButton look="text" label={t('common.cancel')} onPress={props.onDismiss} />
        <ActionButton look="danger" label={confirmLabel} onPress={onConfirm} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '90%', borderRadius: 28},
  body: {flexShrink: 1, outlineWidth: 0},
  content: {padding: 20, gap: 16},
  actions: {justifyContent: 'flex-end'},
  reversed: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
});
