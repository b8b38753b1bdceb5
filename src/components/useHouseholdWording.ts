import type {Wording} from '../i18n/householdPhrases';
import {useWords} from '../i18n/useWords';
import {ingredientName} from '../redux/features/household/ingredients';

export const useHouseholdWording = (): Wording => {
  const {t, language} = useWords();
  return {t, ingredientName: (id) => ingredientName(id, language)};
};
