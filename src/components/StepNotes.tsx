import type {ReactElement} from 'react';

import type {StepNote} from '../domain/cooking/shownStep';
import {wordStepNote} from '../i18n/stepNotes';
import {useWords} from '../i18n/useWords';
import {Notice} from './Notice';

/** What a step's text cannot say about other servings than the recipe's own. */
export const StepNotes = ({notes}: {notes: StepNote[]}): ReactElement | null => {
  const {t, language} = useWords();
  const text = notes.map((note) => wordStepNote(t, note, language)).join(' ');
  return notes.length > 0 ? <Notice text={text} /> : null;
};
