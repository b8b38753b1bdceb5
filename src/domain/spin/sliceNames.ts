import {shortTitleOf} from '../online/shortTitle';
import type {RecipeSummary} from '../recipes/types';
import {askedWords} from '../search/spellings';
import {plainWords} from '../search/words';

/** Where two long titles were cut to the same words, each is named by what sets it apart. */
export const sliceName = (recipe: RecipeSummary, slices: RecipeSummary[]): string => {
  const rivals = slices
    .filter(({id, shortTitle}) => id !== recipe.id && shortTitle === recipe.shortTitle)
    .map(({title}) => title.split(' '));
  if (rivals.length === 0) return recipe.shortTitle;

  const words = recipe.title.split(' ');
  const parting = words.findIndex((_, last) =>
    rivals.every((rival) => words.slice(0, last + 1).some((word, at) => word !== rival[at])),
  );
  if (parting < 0) return recipe.shortTitle;
  return `${parting > 0 ? '…' : ''}${shortTitleOf(words.slice(parting).join(' '))}`;
};

/** The slice's name, where the title would not be known for it: "Sikhye" is a rice punch. */
export const otherName = ({title, shortTitle, source}: RecipeSummary): string | null => {
  const inTitle = new Set(plainWords(title));
  const isKnown = source === 'online' || askedWords(shortTitle).every((word) => inTitle.has(word));
  return isKnown ? null : shortTitle;
};
