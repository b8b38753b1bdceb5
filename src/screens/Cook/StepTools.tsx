import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconAction} from '../../components/IconAction';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {selectNote} from '../../redux/features/history/notes';
import {useAppSelector} from '../../redux/hooks';
import {usePalette} from '../../styles/themes';
import {BigViewButton} from './BigViewButton';
import {NoteDialog} from './OwnNote';
import {StepMarkers} from './StepMarkers';

interface Props {
  recipe: Recipe;
  current: number;
  onSelect: (step: number) => void;
}

/** The step markers, the user's note and the way into the big view. */
export const StepTools = ({recipe, current, onSelect}: Props): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  const note = useAppSelector((state) => selectNote(state, recipe.id)?.text);
  const [showsNote, setShowsNote] = useState(false);

  return (
    <View style={styles.row}>
      <StepMarkers count={recipe.steps.length} current={current} onSelect={onSelect} />
      {note && (
        <IconAction
          icon="note-text-outline"
          label={t('cook.note')}
          color={colors.tertiary}
          onPress={() => setShowsNote(true)}
        />
      )}
      <BigViewButton />
      {note && showsNote && <NoteDialog note={note} onClose={() => setShowsNote(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingVertical: 2},
});
