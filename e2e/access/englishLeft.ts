import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import licences from '../../generated/licences.json';
import {shortTitleOf} from '../../src/domain/online/shortTitle';
import {WORDS} from '../support/app';
import {standIns} from '../support/catalog';

const GENERATED = join(__dirname, '../../generated');
const ENGLISH_UNITS = 'cup cups tbsp tsp pinch taste';

/** These are shown in their original language on purpose. */
const ORIGINALS = [
  ...licences.texts.flatMap(({licence, text}) => [text, licence]),
  ...licences.packages.map(({name, copyright}) => `${name}: ${copyright}`),
  ...standIns.flatMap(({title}) => [title, shortTitleOf(title)]),
  'English',
].sort((one, other) => other.length - one.length);

const wordsIn = (text) =>
  text
    .replace(/{{.*?}}/g, '')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

const stringsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(stringsIn);

const translationsIn = (value, language) => {
  if (typeof value !== 'object' || value === null) return [];
  if (language in value) return stringsIn(value[language]);
  return Object.values(value).flatMap((part) => translationsIn(part, language));
};

/** Every word of the interface, the catalog and the calendar in a language. */
const vocabulary = (language) => {
  const content = readdirSync(GENERATED, {recursive: true})
    .filter((file) => file.endsWith('.json'))
    .map((file) => JSON.parse(readFileSync(join(GENERATED, file), 'utf8')));
  const months = Array.from({length: 12}, (_, month) =>
    new Date(2030, month).toLocaleDateString(language, {month: 'short'}),
  );
  const texts = [...stringsIn(WORDS[language]), ...translationsIn(content, language), ...months];
  return new Set(texts.flatMap(wordsIn));
};

/** Gives a check for words, shown or spoken, that English has and `language` does not. */
export const englishLeft = (language) => {
  const english = new Set([...vocabulary('en'), ...wordsIn(ENGLISH_UNITS)]);
  const native = vocabulary(language);
  return async (page) => {
    const texts = await page
      .locator('#root *:visible')
      .evaluateAll((elements) =>
        elements.flatMap((element) => [
          ...['aria-label', 'aria-valuetext', 'alt', 'placeholder', 'title'].flatMap(
            (name) => element.getAttribute(name) ?? [],
          ),
          ...[...element.childNodes].flatMap((node) => node.nodeValue ?? []),
        ]),
      );
    const faults = texts.flatMap((text) =>
      wordsIn(ORIGINALS.reduce((rest, original) => rest.replaceAll(original, ''), text))
        .filter((word) => english.has(word) && !native.has(word))
        .map((word) => `"${word}" in "${text.slice(0, 60)}" is English`),
    );
    const declared = await page.locator('html').getAttribute('lang');
    return declared === language ? faults : [...faults, `the page says that it is in ${declared}`];
  };
};
