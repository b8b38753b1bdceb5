import type {MealType, Vibe} from '../domain/recipes/tags';
import type {IconName} from './iconNames';

/** Names from Noto Emoji. */
export const MEAL_PICTURES: Record<MealType, string> = {
  breakfast: 'cooking',
  lunch: 'sandwich',
  dinner: 'shallow-pan-of-food',
  snack: 'pretzel',
  drink: 'cup-with-straw',
  dessert: 'shortcake',
};

export const VIBE_ICONS: Record<Vibe, IconName> = {
  cozy: 'fire',
  light: 'feather',
  fresh: 'leaf',
  indulgent: 'cupcake',
  adventurous: 'compass',
  comforting: 'sofa-single',
};
