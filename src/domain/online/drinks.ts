import {nounsIn} from '../amounts/englishNouns';
import type {OnlineLine} from '../amounts/ingredientLine';
import {otherNumbers} from '../amounts/otherNumbers';
import {meantUnit} from '../amounts/rewordNumbers';
import type {Amount} from '../amounts/types';
import {UNITS} from '../amounts/units';
import type {MealType} from '../recipes/tags';
import {keywordTable} from './keywords';
import {MAX_BASE_SERVINGS} from './limits';
import type {OnlineRecord} from './record';

const drinkCategories = keywordTable({
  drink: `Drink, Beverage, Ordinary Drink, Soft Drink, Cold Drink, Hot Drink, Cocktail, Mocktail, Shot,
    Punch, Punch / Party Drink, Shake, Smoothie, Juice, Coffee, Tea, Coffee / Tea, Cocoa, Beer,
    Homemade Liqueur`,
});

/** A smoothie served for breakfast is still measured as a drink. */
export const isDrink = ({category}: OnlineRecord, mealTypes: MealType[]): boolean =>
  mealTypes.includes('drink') || drinkCategories(category ?? '').length > 0;

const GLASS_ML = 300;
const BEER_ML = 330;
const VESSEL_ML = new Map(Object.entries({bottle: 750, fifth: 750, magnum: 1500, can: BEER_ML}));
const SOLD_BY_THE_GLASS =
  /beer|\bale\b|lager|stout|guinness|corona|cider|cola|coke|soda|tonic|\bice\b/i;

/** A range counts as its middle. */
const middleOf = ({qty, qtyMax}: Amount): number => (qty + (qtyMax ?? qty)) / 2;

const volumeOf = (amount: Amount | null, line: OnlineLine): number => {
  if (!amount?.unit) return 0;
  const {dimension, size} = UNITS[meantUnit(amount.unit, line)];
  return dimension === 'volume' ? middleOf(amount) * size : 0;
};

const liquidMl = (line: OnlineLine): number => {
  const {qty, qtyMax, unit, measure, name} = line;
  if (qty === null) return 0;
  const amount = {qty, qtyMax, unit};
  const vessel = nounsIn(measure).find((noun) => VESSEL_ML.has(noun));
  if (unit !== null || !vessel) return volumeOf(amount, line);
  const stated = otherNumbers(`${measure} ${name}`, line).find((other) => other.amount?.unit);
  const usual = SOLD_BY_THE_GLASS.test(name) ? BEER_ML : (VESSEL_ML.get(vessel) ?? 0);
  return middleOf(amount) * (stated ? volumeOf(stated.amount, line) : usual);
};

/** So that a punch is not taken for a single glass. */
export const estimateGlasses = (lines: OnlineLine[]): number => {
  const ml = lines.reduce((sum, line) => sum + liquidMl(line), 0);
  return Math.min(MAX_BASE_SERVINGS, Math.max(1, Math.floor(ml / GLASS_ML)));
};
