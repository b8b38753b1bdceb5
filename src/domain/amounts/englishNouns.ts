import type {Inflected} from '../ingredients/types';
import {isDescription} from './measureWords';
import {pluralOf, singularOf} from './plurals';

/** Where a name ends and its author's remarks begin. */
export const NOTE_START = /[,;]| ?[([]| [-–+] | plus /i;

const QUALIFIER =
  /[,;]| ?[([]| (?:[-–+]|of|in|into|on|at|to|from|with|without|for|plus|per|cut) | or \d/i;

/** Every word, in lower case and in the singular. */
export const nounsIn = (text: string): string[] =>
  (text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? []).map(singularOf);

/** The noun that a phrase is about: the last word before any qualifier that is no description. */
const headOf = (phrase: string): RegExpExecArray | undefined => {
  const [named = ''] = phrase.split(QUALIFIER);
  const head = [...named.matchAll(/\S+/g)]
    .reverse()
    .find(([word]) => !isDescription(word.toLowerCase()) || /egg white$/i.test(named));
  return head && /[a-zé]{2}$/i.test(head[0]) ? head : undefined;
};

/** Both forms of a noun phrase given in either: "bay leaves", "clove of garlic", "Egg, large". */
export const inflectEnglish = (phrase: string): Inflected => {
  const head = headOf(phrase);
  if (!head) return {one: phrase, other: phrase};
  const {0: word, index} = head;
  const withHead = (form: string): string => {
    // The letters that stay keep their case.
    const kept = [...form].findIndex((letter, at) => letter !== word.charAt(at).toLowerCase());
    const cased = kept < 0 ? word.slice(0, form.length) : word.slice(0, kept) + form.slice(kept);
    return phrase.slice(0, index) + cased + phrase.slice(index + word.length);
  };
  const singular = singularOf(word.toLowerCase());
  return {one: withHead(singular), other: withHead(pluralOf(singular))};
};

/** Inflects only a phrase that its author made agree with its count, unlike "3 pak choi". */
export const inflectLike = (phrase: string, count: number): Inflected => {
  const forms = inflectEnglish(phrase);
  return forms[count > 1 ? 'other' : 'one'] === phrase ? forms : {one: phrase, other: phrase};
};
