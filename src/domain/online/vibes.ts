import type {Vibe} from '../recipes/tags';
import {keywordTable, labelsOf} from './keywords';
import type {OnlineRecord} from './record';

/** Categories and tags. */
const vibesOfLabel = keywordTable<Vibe>({
  cozy: `Cozy, Soup, Stew, Curry, Casserole, Pie, Roast, Baking, Breakfast, Lamb, Goat, Warm, Warming,
    Winter, Christmas, Coffee, Tea, Coffee / Tea, Cocoa, Hot Drink`,
  light: `Light, Seafood, Fish, Shellfish, Vegetarian, Vegan, Vegetables, Salad, Starter, Side, Healthy,
    Low Calorie, Soft Drink`,
  fresh: `Fresh, Seafood, Vegetarian, Vegan, Salad, Fruit, Fruity, Citrus, Summer, Refreshing, Juice,
    Smoothie, Soft Drink, Cold Drink, Mocktail, Ordinary Drink, Punch, Punch / Party Drink`,
  indulgent: `Indulgent, Dessert, Desert, Cake, Chocolate, Pudding, Tart, Sweet, Treat, Cheesy, Calorific,
    Greasy, Shake, Cocktail, Homemade Liqueur`,
  adventurous: 'Adventurous, Spicy, Chilli, Chili, Fusion, Strong Flavor, Street Food, Goat, Shot',
  comforting: `Comforting, Comfort Food, Beef, Pork, Lamb, Chicken, Meat, Sausages, Pasta, Breakfast,
    Brunch, Pancake, Sandwich, Casserole, Pie, Stew, Pudding, Cheesy, Shake, Beer`,
});

/** Cuisines that most of the app's cooks know well. Their dishes differ too much to share a vibe. */
const familiarCuisines = keywordTable({
  familiar: `American, Canadian, British, Irish, Australian, French, Belgian, Swiss, German, Austrian,
    Dutch, Italian, Spanish, Portuguese, Greek, Mexican, International`,
});

/** At least one vibe, with those of the category first. */
export const vibesOf = (record: OnlineRecord, cuisine: string | null, isDrink: boolean): Vibe[] => {
  const vibes = new Set(labelsOf(record).flatMap(vibesOfLabel));
  if (cuisine !== null && familiarCuisines(cuisine).length === 0) vibes.add('adventurous');
  return vibes.size > 0 ? [...vibes] : [isDrink ? 'fresh' : 'comforting'];
};
