import {catalogLine} from '../amounts/ingredientLine';
import type {Lexicon} from '../ingredients/types';
import type {Language} from '../language';
import {findDurations} from '../steps/durations';
import type {CatalogBody, CatalogIndexEntry} from './catalogTypes';
import {summaryFromCatalog} from './summaryFromCatalog';
import type {Recipe} from './types';

interface Parts {
  entry: CatalogIndexEntry;
  body: CatalogBody;
  lexicon: Lexicon;
  language: Language;
}

export const recipeFromCatalog = ({entry, body, lexicon, language}: Parts): Recipe => {
  const recipeId = entry.id;
  const isDrink = entry.mealTypes[0] === 'drink';
  return {
    ...summaryFromCatalog(entry, language),
    sourceId: recipeId,
    language,
    category: body.category,
    description: body.description[language],
    activeMinutes: body.activeMinutes,
    baseServings: body.baseServings,
    servingsEstimated: false,
    ahead: body.ahead?.[language] ?? null,
    smallest: body.smallest ?? null,
    pan: body.pan ?? null,
    fetchedAt: null,
    ingredients: body.ingredients.map((ingredient, order) => {
      const known = lexicon[ingredient.item];
      if (!known) throw new Error(`The lexicon has no "${ingredient.item}"`);
      return catalogLine({recipeId, order, ingredient, entry: known, language, isDrink});
    }),
    steps: body.steps.map(({text, timerNames, uses}, order) => ({
      recipeId,
      order,
      text: text[language],
      englishText: text.en,
      // Read on demand: opening a recipe should not pay for the duration reader.
      get durationSec() {
        return findDurations(text[language], language)[0]?.seconds ?? null;
      },
      timerNames: timerNames.map((name) => name[language]),
      uses,
    })),
  };
};
