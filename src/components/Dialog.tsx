import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import {useDismissKey} from '../device/useDismissKey';
import {layout} from '../styles/layout';
import {ActionButton} from './ActionButton';
import {useCover} from './CoveredBy';
import {Heading, SupportingText} from './Typography';
import {useTakeFocus} from './useTakeFocus';
import {useTap} from './useTap';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Paper's dialog has no role or name of its own. */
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
      <Heading variant="titleLarge">{title}</Heading>
      {children}
    </ScrollView>
  </View>
);

/** Drawn in the app and not as a native modal, so that a ringing timer stays in reach. */
export const Dialog = ({onDismiss, ...props}: Props): ReactElement => {
  useDismissKey(onDismiss);
  useCover('dialog');
  return (
    <Portal>
      <PaperDialog visible onDismiss={useTap(onDismiss)} style={styles.frame}>
        <Body {...props} />
      </PaperDialog>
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
  const {t} = useTranslation();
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
  frame: {alignSelf: 'center', width: '92%', maxWidth: 420, maxHeight: '90%', marginHorizontal: 0},
  body: {flexShrink: 1, outlineWidth: 0},
  content: {padding: 20, gap: 16},
  actions: {justifyContent: 'flex-end'},
  reversed: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
});
