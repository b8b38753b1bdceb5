import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Field} from '../../components/Field';
import {SupportingText, ErrorText} from '../../components/Typography';
import {MAX_NOTE_LENGTH} from '../../domain/history/types';
import {useWords} from '../../i18n/useWords';
import {selectNote, selectUnsavedNote} from '../../redux/features/history/notes';
import {saveNote} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

interface Props {
  recipeId: string;
  /** The height that the keyboard leaves. A taller field would hide its last lines. */
  room: number;
}

/** The latest text is written at once, so there is no moment at which leaving loses text. */
export const NoteField = ({recipeId, room}: Props): ReactElement => {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => selectNote(state, recipeId)?.text ?? '');
  const unsaved = useAppSelector((state) => selectUnsavedNote(state, recipeId)?.text);
  // Held only until the store has it, since cook mode can add to the note as well.
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? unsaved ?? saved;

  const change = (typed: string): void => {
    setDraft(typed);
    void dispatch(saveNote(recipeId, typed)).then(() =>
      setDraft((latest) => (latest === typed ? null : latest)),
    );
  };

  return (
    <View style={styles.note}>
      <Field
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={text}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={change}
        style={{minHeight: Math.min(room, 104)}}
        contentStyle={{maxHeight: Math.min(room, 160), paddingTop: 12, paddingBottom: 12}}
      />
      <View style={layout.spread}>
        {unsaved === undefined ? (
          <SupportingText>{text !== '' && text === saved && t('note.saved')}</SupportingText>
        ) : (
          <ErrorText>{t('note.notSaved')}</ErrorText>
        )}
        <SupportingText>
          {t('note.counter', {length: text.length, limit: MAX_NOTE_LENGTH})}
        </SupportingText>
      </View>
      {text.length >= MAX_NOTE_LENGTH && (
        <ErrorText>{t('note.full', {limit: MAX_NOTE_LENGTH})}</ErrorText>
      )}
      {unsaved !== undefined && (
        <ActionButton look="tonal" label={t('common.retry')} onPress={() => change(text)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: {gap: 4},
});
