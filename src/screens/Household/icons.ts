import type {Equipment, FoodGroup} from '../../domain/recipes/tags';
import type {IconName} from '../../styles/iconNames';

export const GROUP_ICONS: Record<FoodGroup, IconName> = {
  pork: 'pig-variant-outline',
  beef: 'cow',
  lamb: 'sheep',
  poultry: 'food-drumstick-outline',
  fish: 'fish',
  shellfish: 'waves',
  egg: 'egg-outline',
  dairy: 'cheese',
  gluten: 'barley',
  peanut: 'peanut-outline',
  'tree-nut': 'tree-outline',
  sesame: 'grain',
  soy: 'soy-sauce',
  mushroom: 'mushroom-outline',
  alcohol: 'glass-wine',
  chili: 'chili-mild',
};

export const EQUIPMENT_ICONS: Record<Equipment, IconName> = {
  oven: 'stove',
  blender: 'blender-outline',
  mixer: 'bowl-mix-outline',
  microwave: 'microwave',
  'deep-frying': 'french-fries',
  'waffle-iron': 'grid',
  'rice-cooker': 'rice',
  'coffee-maker': 'coffee-maker-outline',
  'madeleine-pan': 'muffin',
};
