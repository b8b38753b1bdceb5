import {FOOD_GROUPS, type FoodGroup} from '../recipes/tags';
import type {LexiconEntry} from './types';

export const foodGroupsOf = (entries: LexiconEntry[]): FoodGroup[] =>
  FOOD_GROUPS.filter((group) => entries.some(({contains}) => contains.includes(group)));
