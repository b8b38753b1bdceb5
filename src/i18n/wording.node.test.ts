import i18next from 'i18next';

import {NOW} from '../../test/domainFixtures';
import {LANGUAGES} from '../domain/language';
import {startI18n} from '.';
import {localDate} from './dates';
import {categoryName, cuisineName, lengthOfTime} from './phrases';

beforeAll(() => startI18n('en'));

const inLanguage = (language) => i18next.getFixedT(language);

describe.each(LANGUAGES)("in %s, a user's text stays text", (language) => {
  test.each([
    `Mum's "best" pie`,
    '<b>Rice</b> &amp; <script>peas</script>',
    '{{x}}',
    '{{title}} {{label}}',
    '{{step}} {{count}} {{length}}',
    '$t(x)',
    '$t(common.cancel)',
    "$& $1 $$ $` $'",
    'Eggs 🥚\nsoft',
  ])('%j', (text) => {
    const t = inLanguage(language);
    const word = (key, value) => t(key, {title: value, label: value, step: 3, count: 2, length: 5});
    for (const key of [
      'wheel.winner',
      'message.timerCancelled',
      'timers.nudge.turn',
      'cook.startTimer',
      'cook.timerName',
      'timers.badge',
      'timers.announcement',
    ]) {
      const [before, after] = word(key, '§').split('§');
      expect(word(key, text)).toBe(before + text + after);
    }
  });
});

test.each([
  ['en', ['0 recipes', '1 recipe', '2 recipes']],
  ['fr', ['0 recette', '1 recette', '2 recettes']],
  ['es', ['0 recetas', '1 receta', '2 recetas']],
])('%s counts %j', (language, texts) => {
  expect([0, 1, 2].map((count) => inLanguage(language)('home.recipes', {count}))).toEqual(texts);
});

test.each([
  ['en', 0, /^No Project match, so effort was relaxed/],
  ['en', 1, /^Only 1 Project match, so effort was relaxed/],
  ['en', 2, /^Only 2 Project matches, so effort was relaxed/],
  ['fr', 0, /^Aucune recette «\sDéfi\s»/],
  ['fr', 1, /^1 seule recette «\sDéfi\s»/],
  ['es', 0, /^Ninguna receta «Reto»/],
])('in %s, the notice for %i matches starts %s', (language, count, start) => {
  const t = inLanguage(language);
  expect(t('wheel.relaxed.effort.few', {count, pick: t('effort.project')})).toMatch(start);
});

test.each([
  ['en', 'Jan 6, 2027', '1.5×'],
  ['fr', '6 janv. 2027', '1,5×'],
  ['es', '6 de ene de 2027', '1,5×'],
])('%s writes a date as %s and a decimal as %s', (language, date, rate) => {
  expect(localDate(NOW, language)).toBe(date);
  expect(inLanguage(language)('settings.rate', {rate: 1.5})).toBe(rate);
});

test.each([
  [45, '45 s'],
  [600, '10 min'],
  [90, '1 min 30 s'],
  [5400, '1 h 30 min'],
  [3599.6, '1 h'],
])('%d seconds are %s', (seconds, text) => {
  expect(lengthOfTime(inLanguage('en'), seconds).replace(/\s/g, ' ')).toBe(text);
});

test("a known cuisine or category is translated, and an online recipe's own word is kept", () => {
  const t = inLanguage('fr');
  expect([cuisineName(t, 'greek'), cuisineName(t, 'Kenyan')]).toEqual(['Grèce', 'Kenyan']);
  expect([categoryName(t, 'soup'), categoryName(t, 'Goat')]).toEqual(['Soupe', 'Goat']);
});
