import {join} from 'node:path';

import type {Inflected, LexiconEntry} from '../../src/domain/ingredients/types';
import {mapLanguages, type Translated} from '../../src/domain/language';
import {type Problem, readYaml, reporterFor, yamlNamesIn} from './problems';
import {type IngredientFile, lexiconSchema, type Preparation, preparationsSchema} from './schemas';

interface Noun extends Inflected {
  feminine: boolean;
  countable: boolean;
  alwaysPlural: boolean;
}

export interface Ingredient {
  entry: LexiconEntry;
  nouns: Translated<Noun>;
}

export interface Vocabulary {
  ingredients: Map<string, Ingredient>;
  preparations: Map<string, Preparation>;
}

const readNoun = (written: string): Noun => {
  const [, forms = '', grammar = ''] = /^(.*?)(?: \(([mf]p?)\))?$/.exec(written) ?? [];
  const [one = '', other] = forms.split('/');
  return {
    one,
    other: other ?? one,
    countable: other !== undefined,
    feminine: grammar.startsWith('f'),
    alwaysPlural: grammar.endsWith('p'),
  };
};

const readIngredient = (id: string, file: IngredientFile): Ingredient => {
  const nouns = mapLanguages((language) => readNoun(file[language]));
  return {
    nouns,
    entry: {
      id,
      kind: file.kind,
      contains: file.contains,
      madeFrom: file.from,
      name: mapLanguages((language) => ({one: nouns[language].one, other: nouns[language].other})),
      elides: file.elide ?? /^[aàâeéèêiîoôœuhy]/i.test(nouns.fr.one),
      liquid: file.liquid,
      gramsPerCup: file.cup,
      scooped: file.scooped,
      whole: file.whole,
      aliases: file.aka,
    },
  };
};

/** Makes a preparation such as "haché{|e}{s}" agree with its ingredient. */
export const inflectPreparation = (
  pattern: Translated,
  {nouns}: Ingredient,
): Translated<Inflected> =>
  mapLanguages((language) => {
    const {feminine, countable, alwaysPlural} = nouns[language];
    const gendered = pattern[language].replace(/\{(\w*)\|(\w*)\}/g, feminine ? '$2' : '$1');
    const numbered = (plural: boolean): string => gendered.replaceAll('{s}', plural ? 's' : '');
    return {one: numbered(alwaysPlural), other: numbered(alwaysPlural || countable)};
  });

export const readVocabulary = (contentDir: string, problems: Problem[]): Vocabulary => {
  const ingredients = new Map<string, Ingredient>();
  const lexiconDir = join(contentDir, 'ingredients');
  for (const name of yamlNamesIn(lexiconDir)) {
    const file = join(lexiconDir, name);
    const report = reporterFor(file, problems);
    for (const [id, written] of Object.entries(readYaml(file, lexiconSchema, report) ?? {})) {
      if (ingredients.has(id)) report(id, 'Another file of the lexicon has this id');
      else ingredients.set(id, readIngredient(id, written));
    }
  }

  for (const [id, {entry}] of ingredients) {
    const report = reporterFor(lexiconDir, problems);
    for (const source of entry.madeFrom ?? [])
      if (!ingredients.has(source)) report(`${id}.from`, `Unknown ingredient "${source}"`);
    if (entry.scooped && !entry.gramsPerCup) report(`${id}.scooped`, 'Needs `cup`');
  }

  const file = join(contentDir, 'preparations.yaml');
  const preparations = readYaml(file, preparationsSchema, reporterFor(file, problems)) ?? {};
  return {ingredients, preparations: new Map(Object.entries(preparations))};
};
