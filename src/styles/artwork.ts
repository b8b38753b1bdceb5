import type {Vibe} from '../domain/recipes/tags';
import type {IconName} from './iconNames';

export const VIBE_ICONS: Record<Vibe, IconName> = {
  cozy: 'fire',
  light: 'feather',
  fresh: 'leaf',
  indulgent: 'cupcake',
  adventurous: 'compass',
  comforting: 'sofa-single',
};
