import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {ActionButton} from '../../components/ActionButton';
import {Dialog} from '../../components/Dialog';
import {SupportingText} from '../../components/Typography';
import type {Backup} from '../../domain/backup/types';
import {localDate} from '../../i18n/dates';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';

interface Props {
  backup: Backup;
  onRestore: () => void;
  onDismiss: () => void;
}

export const RestoreDialog = ({backup, onRestore, onDismiss}: Props): ReactElement => {
  const {t, language} = useWords();
  const {savedAt, meals, favorites, notes, recipes, settings} = backup;
  const contents = [
    t('taste.meals', {count: meals.length}),
    t('backup.favorites', {count: favorites.length}),
    t('backup.notes', {count: notes.length}),
    ...(recipes.length > 0 ? [t('backup.recipes', {count: recipes.length})] : []),
    ...(Object.keys(settings).length > 0 ? [t('backup.settings')] : []),
  ];

  return (
    <Dialog title={t('backup.question')} onDismiss={onDismiss}>
      <Text variant="bodyLarge">
        {[t('backup.savedOn', {date: localDate(savedAt, language)}), ...contents].join('\n• ')}
      </Text>
      <SupportingText>{t('backup.nothingLost')}</SupportingText>
      <View style={[layout.wrap, styles.actions]}>
        <ActionButton look="text" label={t('common.cancel')} onPress={onDismiss} />
        <ActionButton label={t('backup.confirm')} onPress={onRestore} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  actions: {justifyContent: 'flex-end'},
});
