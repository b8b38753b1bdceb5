import type {Lexicon} from '../ingredients/types';

/** An ingredient's id, and that of everything made from it, however many steps away. */
export const formsOf = (id: string, lexicon: Lexicon): Set<string> => {
  const entries = Object.values(lexicon);
  const forms = new Set([id]);
  // A set's iterator also visits what is added on the way.
  for (const source of forms)
    for (const entry of entries) if (entry.madeFrom?.includes(source)) forms.add(entry.id);
  return forms;
};
