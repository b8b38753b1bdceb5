import {useTranslation} from 'react-i18next';

import type {Wording} from '../i18n/householdPhrases';
import {ingredientName} from '../redux/features/household/ingredients';
import {useAppSelector} from '../redux/hooks';

export const useHouseholdWording = (): Wording => {
  const {t} = useTranslation();
  const language = useAppSelector((state) => state.settings.language);
  return {t, ingredientName: (id) => ingredientName(id, language)};
};
