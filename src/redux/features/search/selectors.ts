import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {getFixedT} from 'i18next';

import {lexicon} from '../../../dao/lexicon';
import {fitsAll} from '../../../domain/household/rules';
import {foodFinder} from '../../../domain/search/foodFinder';
import {recipeFinder} from '../../../domain/search/recipeFinder';
import {cuisineName} from '../../../i18n/phrases';
import type {RootState} from '../../store';
import {selectRules} from '../household/selectors';
import {selectListedRecipes} from '../recipes/summaries';

const select = createSelector.withTypes<RootState>();
const LATEST_ONLY = {memoize: lruMemoize, argsMemoize: lruMemoize};

export const selectRecipeFinder = select(
  [selectListedRecipes, (state) => state.settings.language],
  (recipes, language) =>
    recipeFinder(recipes, {
      language,
      lexicon,
      cuisineName: (key) => cuisineName(getFixedT(language), key),
    }),
  LATEST_ONLY,
);

/** What may go on a wheel comes first. */
export const selectFoundRecipes = select(
  [selectRecipeFinder, selectRules, (_, query: string) => query],
  (find, rules, query) => {
    const found = find(query);
    const suited = found.filter((recipe) => fitsAll(recipe, rules));
    return [...new Set([...suited, ...found])];
  },
  LATEST_ONLY,
);

export const selectFoodFinder = select([(state) => state.settings.language], (language) =>
  foodFinder(lexicon, language, (group) => getFixedT(language)(`household.group.${group}`)),
);
