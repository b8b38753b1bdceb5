import {keywordTable, labelsOf} from './keywords';
import type {OnlineRecord} from './record';

/** Noto Emoji pictures, and the categories and tags that each stands for. */
const LABELS_BY_PICTURE = {
  'beer-mug': 'Beer',
  bread: 'Bread, Toast',
  'cocktail-glass': 'Cocktail',
  cooking: 'Eggs',
  'cup-with-straw': 'Soft Drink, Shake, Smoothie',
  'curry-rice': 'Curry',
  'cut-of-meat': 'Beef, Pork',
  fish: 'Seafood, Fish',
  'green-salad': 'Salad',
  'hot-beverage': 'Coffee / Tea, Coffee, Tea, Cocoa, Hot Drink',
  'meat-on-bone': 'Lamb, Goat',
  pancakes: 'Pancakes',
  pie: 'Pie, Tart',
  'pot-of-food': 'Soup, Stew, Casserole',
  'poultry-leg': 'Chicken, Poultry',
  sandwich: 'Sandwich',
  shortcake: 'Cake',
  spaghetti: 'Pasta',
  'tropical-drink': 'Punch / Party Drink, Punch, Mocktail',
  'tumbler-glass': 'Ordinary Drink, Shot, Homemade Liqueur',
};

/** The pictures that the build must bundle for online recipes. */
export const ONLINE_PICTURES: string[] = Object.keys(LABELS_BY_PICTURE);

const picturesOfLabel = keywordTable(LABELS_BY_PICTURE);

export const pictureOf = (record: OnlineRecord): string | null =>
  labelsOf(record).flatMap(picturesOfLabel)[0] ?? null;
