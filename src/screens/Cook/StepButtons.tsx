import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {IconAction} from '../../components/IconAction';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {EndButton} from './EndButton';
import type {Ending} from './useEnding';

interface Props {
  isFirst: boolean;
  /** Back is its arrow alone, so that one row holds both buttons. */
  cramped: boolean;
  /** Given on the last step. */
  ending: Ending | null;
  onTurn: (by: number) => void;
  /** Goes between the buttons, which are then only as wide as they need. */
  children: ReactNode;
}

export const StepButtons = ({isFirst, cramped, ending, onTurn, children}: Props): ReactElement => {
  const {t} = useWords();
  const onward = children ? styles.snug : styles.onward;

  return (
    <>
      {cramped ? (
        <IconAction
          icon="arrow-left"
          label={t('cook.back')}
          disabled={isFirst}
          onPress={() => onTurn(-1)}
        />
      ) : (
        <ActionButton
          large
          look="tonal"
          icon="arrow-left"
          label={t('cook.back')}
          disabled={isFirst}
          onPress={() => onTurn(-1)}
          style={children ? styles.snug : layout.grow}
        />
      )}
      {children && <View style={styles.between}>{children}</View>}
      {ending ? (
        <EndButton large ending={ending} style={onward} />
      ) : (
        <ActionButton
          large
          icon="arrow-right"
          label={t('cook.next')}
          onPress={() => onTurn(1)}
          style={onward}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  onward: {flexGrow: 2},
  snug: {minWidth: 140},
  between: {flex: 1, justifyContent: 'center'},
});
