import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {Field} from '../../components/Field';
import {Aside, ErrorText} from '../../components/Typography';
import {MAX_NOTE_LENGTH} from '../../domain/history/types';
import {saveNote} from '../../redux/features/history/thunks';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';

interface Props {
  recipeId: string;
  onWriting: (writing: boolean) => void;
}

/** Every keystroke is written, so there is no moment at which leaving loses text. */
export const NoteField = memo(function NoteField({recipeId, onWriting}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.history.notes[recipeId]?.text ?? '');
  const unsaved = useAppSelector((state) => state.history.unsavedNotes[recipeId]);
  const [text, setText] = useState(unsaved ?? saved);

  const change = (typed: string): void => {
    setText(typed);
    void dispatch(saveNote(recipeId, typed));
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
        onFocus={() => onWriting(true)}
        onBlur={() => onWriting(false)}
        style={styles.input}
      />
      <View style={layout.spread}>
        {unsaved === undefined ? (
          <Aside>{text !== '' && text === saved && t('note.saved')}</Aside>
        ) : (
          <ErrorText>{t('note.notSaved')}</ErrorText>
        )}
        <Aside>{t('note.counter', {length: text.length, limit: MAX_NOTE_LENGTH})}</Aside>
      </View>
      {text.length >= MAX_NOTE_LENGTH && (
        <ErrorText>{t('note.full', {limit: MAX_NOTE_LENGTH})}</ErrorText>
      )}
      {unsaved !== undefined && (
        <ActionButton look="tonal" label={t('common.retry')} onPress={() => change(text)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  note: {gap: 4},
  input: {minHeight: 104, maxHeight: 160, textAlignVertical: 'top'},
});
