import type {Note} from '../../../domain/history/types';
import type {RootState} from '../../store';

const noteOn = (notes: Note[], recipeId: string): Note | undefined =>
  notes.find((note) => note.recipeId === recipeId);

export const selectNote = ({history}: RootState, recipeId: string): Note | undefined =>
  noteOn(history.notes, recipeId);

export const selectUnsavedNote = ({history}: RootState, recipeId: string): Note | undefined =>
  noteOn(history.unsavedNotes, recipeId);
