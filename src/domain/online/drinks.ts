import type {MealType} from '../recipes/tags';
import {keywordTable} from './keywords';
import type {OnlineRecord} from './record';

const drinkCategories = keywordTable({
  drink: `Drink, Beverage, Ordinary Drink, Soft Drink, Cold Drink, Hot Drink, Cocktail, Mocktail, Shot,
    Punch, Punch / Party Drink, Shake, Smoothie, Juice, Coffee, Tea, Coffee / Tea, Cocoa, Beer,
    Homemade Liqueur`,
});

/** A smoothie served for breakfast is still measured as a drink. */
export const isDrink = ({category}: OnlineRecord, mealTypes: MealType[]): boolean =>
  mealTypes.includes('drink') || drinkCategories(category ?? '').length > 0;
