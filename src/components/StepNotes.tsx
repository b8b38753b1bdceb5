import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StepNote} from '../domain/cooking/shownStep';
import {wordPanSize} from '../domain/steps/showLengths';
import {useAppSelector} from '../redux/hooks';
import {Notice} from './Notice';

/** What a step's text cannot say about other servings than the recipe's own. */
export const StepNotes = ({notes}: {notes: StepNote[]}): ReactElement | null => {
  const {t} = useTranslation();
  const language = useAppSelector((state) => state.settings.language);

  const wordNote = (note: StepNote): string => {
    if (note.kind === 'writtenFor') return t('amounts.writtenFor', {count: note.servings});
    if (note.kind === 'severalPans') return t('amounts.severalPans', {pans: note.count});
    const size = wordPanSize(note.cm, language, note.units);
    return t('amounts.goByCue', {count: note.servings, size});
  };

  return notes.length > 0 ? <Notice text={notes.map(wordNote).join(' ')} /> : null;
};
