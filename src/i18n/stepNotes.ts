import type {TFunction} from 'i18next';

import type {StepNote} from '../domain/cooking/shownStep';
import type {Language} from '../domain/language';
import {wordPanSize} from '../domain/steps/showLengths';

/** The same words for the screen and for speech. */
export const wordStepNote = (t: TFunction, note: StepNote, lng: Language): string => {
  if (note.kind === 'writtenFor') return t('amounts.writtenFor', {lng, count: note.servings});
  if (note.kind === 'severalPans') return t('amounts.severalPans', {lng, pans: note.count});
  const size = wordPanSize(note.cm, lng, note.units);
  return t('amounts.goByCue', {lng, count: note.servings, size});
};
