import {catalogBodies} from '../../generated/catalogBodies';
import type {Language} from '../domain/language';
import {recipeFromCatalog} from '../domain/recipes/recipeFromCatalog';
import type {Recipe} from '../domain/recipes/types';
import {catalogEntries} from './catalogIndex';
import {lexicon} from './lexicon';

export const catalogRecipe = (id: string, language: Language): Recipe | undefined => {
  const entry = catalogEntries.find((candidate) => candidate.id === id);
  const body = catalogBodies.get(id)?.();
  return entry && body && recipeFromCatalog({entry, body, lexicon, language});
};
