import {CATEGORIES, MEAL_TYPES} from '../recipes/tags';
import {keywordOf, keywordTable} from './keywords';

const appCategories = keywordTable({
  meat: 'Beef, Pork, Lamb, Goat, Veal, Mutton, Game, Sausages',
  poultry: 'Chicken, Turkey, Duck',
  fish: 'Seafood, Shellfish',
  pie: 'Tart',
  cookie: 'Biscuits',
  cream: 'Pudding',
  frozen: 'Ice Cream',
  pulses: 'Beans, Lentils',
  sweets: 'Candy',
  smoothie: 'Shake, Milkshake',
  side: 'Side Dish',
  starter: 'Appetizer, Appetiser',
  cocktail: 'Ordinary Drink, Shot, Punch, Punch / Party Drink, Beer, Homemade Liqueur',
  'cold-drink': 'Soft Drink, Mocktail, Juice',
  'coffee-tea': 'Coffee, Tea',
  'hot-drink': 'Cocoa',
} satisfies Partial<Record<(typeof CATEGORIES)[number], string>>);

/** These say nothing, repeat the meal type, or claim a diet, which only the ingredients decide. */
const emptyCategories = keywordTable({
  empty: `${MEAL_TYPES.join()}, Desert, Brunch, Supper, Beverage, Main, Main Course, Main Dish,
    Miscellaneous, Other, Unknown, Other / Unknown, Vegetarian, Vegan`,
});

/** The app's own name for a record's category, which has translations, or else the record's word. */
export const categoryOf = (category: string | null): string | null => {
  if (category === null || emptyCategories(category).length > 0) return null;
  const known = CATEGORIES.find((own) => keywordOf(own) === keywordOf(category));
  return known ?? appCategories(category)[0] ?? category;
};
