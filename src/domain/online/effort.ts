import type {Effort} from '../recipes/tags';

export const effortOf = (ingredientCount: number, stepCount: number): Effort => {
  if (ingredientCount >= 14 || stepCount > 10) return 'project';
  return ingredientCount <= 8 && stepCount <= 5 ? 'easy' : 'medium';
};
