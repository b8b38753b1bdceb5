import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from 'react-native-paper';

import {ActionButton} from '../../components/ActionButton';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useWords} from '../../i18n/useWords';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** More than this would push the first step out of view. */
const EXCERPT = /^[^]{0,120}(?=\s|$)|^[^]{120}/u;

export const NoteDialog = ({note, onClose}: {note: string; onClose: () => void}): ReactElement => {
  const {t} = useWords();
  return (
    <Dialog title={t('cook.note')} onDismiss={onClose}>
      <Text style={styles.whole}>{note}</Text>
      <ActionButton look="tonal" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
};

/** The start of the user's note, which opens the whole of it. */
export const NoteExcerpt = ({note}: {note: string}): ReactElement => {
  const colors = usePalette();
  const [open, setOpen] = useState(false);
  const flat = note.trim().replace(/\s*\n\s*/g, ' · ');
  const excerpt = EXCERPT.exec(flat)?.[0] ?? '';

  return (
    <>
      <Touchable
        onPress={() => setOpen(true)}
        style={[styles.slip, {backgroundColor: colors.tertiaryContainer}]}
      >
        <Icon name="note-text-outline" color={colors.onTertiaryContainer} size={20} />
        <Text variant="bodyLarge" style={[layout.fill, {color: colors.onTertiaryContainer}]}>
          {excerpt === flat ? flat : `${excerpt}…`}
        </Text>
      </Touchable>
      {open && <NoteDialog note={note} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  whole: {fontSize: 20, lineHeight: 28},
  slip: {
    flexDirection: 'row',
    gap: 10,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
