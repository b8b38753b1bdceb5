import type {TFunction} from 'i18next';

import type {Choice, Rule} from '../domain/household/rules';
import type {Equipment, FoodGroup} from '../domain/recipes/tags';
import type {RecipeSummary} from '../domain/recipes/types';

export interface Wording {
  t: TFunction;
  ingredientName: (id: string) => string;
}

/** As they are written inside a sentence. */
export const groupNames = (t: TFunction, groups: FoodGroup[]): string =>
  groups.map((group) => t(`household.group.${group}`).toLowerCase()).join(', ');

export const equipmentNames = (t: TFunction, items: Equipment[]): string =>
  items.map((item) => t(`equipment.${item}`).toLowerCase()).join(', ');

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Such as "Vegan", "No peanuts" or "Time limit: 20 min". */
export const choiceName = ({t, ingredientName}: Wording, choice: Choice): string => {
  switch (choice.kind) {
    case 'diet':
      return t(`diet.${choice.diet}`);
    case 'group':
      return t('household.without', {thing: groupNames(t, [choice.group])});
    case 'ingredient':
      return t('household.without', {thing: ingredientName(choice.id)});
    case 'equipment':
      return t('household.without', {thing: equipmentNames(t, [choice.item])});
    case 'hidden':
      return t('household.hidden');
    case 'time':
      return t('home.timeLimitSet', {time: t('length.minutes', {value: choice.minutes})});
  }
};

export interface Objection {
  /** False where the recipe only takes too long, or fails to say. */
  isGrave: boolean;
  /** Such as "Not vegan · Contains peanuts". */
  text: string;
}

/** Why the rules keep a recipe off the wheel, if they do. */
export const objectionTo = (
  {t, ingredientName}: Wording,
  recipe: RecipeSummary,
  rules: Rule[],
): Objection | null => {
  const broken = rules.filter(({judge}) => judge(recipe) === 'breaks');
  const unknown = rules.filter(({judge}) => judge(recipe) === 'unknown');
  const foods = broken.flatMap((rule) => {
    if (rule.kind === 'group') return groupNames(t, [rule.group]);
    return rule.kind === 'ingredient' ? ingredientName(rule.id) : [];
  });
  const items = broken.flatMap((rule) => (rule.kind === 'equipment' ? rule.item : []));
  const diet = broken.find((rule) => rule.kind === 'diet')?.diet;
  const value = broken.find((rule) => rule.kind === 'time')?.minutes;

  const reasons = [
    foods.length > 0 && t('household.breaks.food', {foods: [...new Set(foods)].join(', ')}),
    diet && t('household.breaks.diet', {diet: t(`diet.${diet}`).toLowerCase()}),
    items.length > 0 && t('household.breaks.equipment', {items: equipmentNames(t, items)}),
    broken.some(({kind}) => kind === 'hidden') && t('household.breaks.hidden'),
    value && t('household.breaks.time', {time: t('length.minutes', {value})}),
    unknown.some(({kind}) => kind === 'time') && t('household.unknown.time'),
    unknown.some(({kind}) => kind !== 'equipment' && kind !== 'time') &&
      t('household.unknown.ingredients'),
    unknown.some(({kind}) => kind === 'equipment') && t('household.unknown.equipment'),
  ].filter(Boolean);
  return reasons.length > 0
    ? {isGrave: broken.some(({kind}) => kind !== 'time'), text: reasons.join(' · ')}
    : null;
};
