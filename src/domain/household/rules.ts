import type {Diet, Equipment, FoodGroup} from '../recipes/tags';
import type {RecipeSummary} from '../recipes/types';
import type {Household} from '../settings/settings';
import {titleKey} from './titles';

export const TIME_LIMITS = [15, 20, 30, 45, 60] as const;
export type TimeLimit = (typeof TIME_LIMITS)[number];

/** One choice that is never relaxed. */
export type Choice =
  | {kind: 'diet'; diet: Diet}
  | {kind: 'group'; group: FoodGroup}
  | {kind: 'ingredient'; id: string}
  | {kind: 'equipment'; item: Equipment}
  | {kind: 'hidden'}
  | {kind: 'time'; minutes: TimeLimit};

/** `unknown` is for a recipe that does not say, which stays off the wheel like one that breaks it. */
type Verdict = 'fits' | 'breaks' | 'unknown';

export type Rule = Choice & {judge: (recipe: RecipeSummary) => Verdict};

const verdict = (breaks: boolean, isKnown: boolean): Verdict => {
  if (breaks) return 'breaks';
  return isKnown ? 'fits' : 'unknown';
};

const dietRule = (diet: Diet): Rule => ({
  kind: 'diet',
  diet,
  judge: ({diets, allIngredientsKnown}) =>
    verdict(allIngredientsKnown && !diets.includes(diet), allIngredientsKnown),
});

const groupRule = (group: FoodGroup): Rule => ({
  kind: 'group',
  group,
  judge: ({contains, allIngredientsKnown}) =>
    verdict(contains.includes(group), allIngredientsKnown),
});

const ingredientRule = (id: string, forms: ReadonlySet<string>): Rule => ({
  kind: 'ingredient',
  id,
  judge: ({ingredientIds, allIngredientsKnown}) =>
    verdict(
      ingredientIds.some((each) => forms.has(each)),
      allIngredientsKnown,
    ),
});

const equipmentRule = (item: Equipment): Rule => ({
  kind: 'equipment',
  item,
  judge: ({needs}) => verdict(needs?.includes(item) ?? false, needs !== null),
});

/** By title as well, or a hidden dish would come back as its twin from another source. */
const hiddenRule = (hidden: RecipeSummary[]): Rule => {
  const titles = new Set(hidden.map(titleKey));
  return {kind: 'hidden', judge: (recipe) => verdict(titles.has(titleKey(recipe)), true)};
};

export const timeRule = (minutes: TimeLimit): Rule => ({
  kind: 'time',
  minutes,
  judge: ({totalMinutes}) => verdict((totalMinutes ?? 0) > minutes, totalMinutes !== null),
});

/** `formsOf` is called only if an ingredient is left out, so that the lexicon may stay unread. */
export const householdRules = (
  household: Omit<Household, 'people' | 'hiddenRecipeIds'>,
  hidden: RecipeSummary[],
  formsOf: (id: string) => ReadonlySet<string>,
): Rule[] => [
  ...(household.diet ? [dietRule(household.diet)] : []),
  ...household.leftOutGroups.map(groupRule),
  ...household.leftOutIngredients.map((id) => ingredientRule(id, formsOf(id))),
  ...household.missingEquipment.map(equipmentRule),
  ...(hidden.length > 0 ? [hiddenRule(hidden)] : []),
];

export const fitsAll = (recipe: RecipeSummary, rules: Rule[]): boolean =>
  rules.every(({judge}) => judge(recipe) === 'fits');

/** The rule that turns most of these recipes away, if any turns one away. */
export const strictestRule = (recipes: RecipeSummary[], rules: Rule[]): Rule | undefined =>
  rules
    .map((rule) => ({rule, refused: recipes.filter((one) => rule.judge(one) !== 'fits').length}))
    .filter(({refused}) => refused > 0)
    .sort((a, b) => b.refused - a.refused)[0]?.rule;
