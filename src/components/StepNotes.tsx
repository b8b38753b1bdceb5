import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StepNote} from '../domain/cooking/shownStep';
import {wordStepNote} from '../i18n/stepNotes';
import {useAppSelector} from '../redux/hooks';
import {Notice} from './Notice';

/** What a step's text cannot say about other servings than the recipe's own. */
export const StepNotes = ({notes}: {notes: StepNote[]}): ReactElement | null => {
  const {t} = useTranslation();
  const language = useAppSelector((state) => state.settings.language);
  const text = notes.map((note) => wordStepNote(t, note, language)).join(' ');
  return notes.length > 0 ? <Notice text={text} /> : null;
};
