import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Heading} from '../../components/Typography';
import type {Backup} from '../../domain/backup/types';
import {useWords} from '../../i18n/useWords';
import {chooseBackup, restoreBackup, saveBackup} from '../../redux/features/backup/thunks';
import {useAppDispatch} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import {RestoreDialog} from './RestoreDialog';

export const BackupSettings = (): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<Backup | null>(null);
  // A phone shows one share sheet at a time, and the end of one share removes the other's file.
  const [saving, setSaving] = useState(false);

  const save = async (): Promise<void> => {
    setSaving(true);
    await dispatch(saveBackup());
    setSaving(false);
  };

  return (
    <Card>
      <Heading>{t('backup.title')}</Heading>
      <View>
        <ListRow
          title={t('backup.save')}
          description={t('backup.saveHint')}
          left={<Icon name="tray-arrow-down" color={colors.primary} />}
          disabled={saving}
          onPress={() => void save()}
        />
        <ListRow
          title={t('backup.restore')}
          description={t('backup.restoreHint')}
          left={<Icon name="backup-restore" color={colors.primary} />}
          onPress={() =>
            void dispatch(chooseBackup()).then((backup) => backup && setChosen(backup))
          }
        />
      </View>
      {chosen && (
        <RestoreDialog
          backup={chosen}
          onRestore={() => {
            setChosen(null);
            void dispatch(restoreBackup(chosen));
          }}
          onDismiss={() => setChosen(null)}
        />
      )}
    </Card>
  );
};
