import type {Language} from '../language';
import {findDurations} from './durations';

const MIN = 60;
const HOUR = 3600;

type Case = [name: string, text: string, seconds: number[]];

const CASES: Record<Language, Case[]> = {
  en: [
    ['a plain time', 'Simmer 10 minutes.', [10 * MIN]],
    ['several in order', 'Sear 45 secs, braise 2 hrs, rest 5min.', [45, 2 * HOUR, 5 * MIN]],
    ['a range', 'Bake 18–22 mins', [22 * MIN]],
    ['a range across units', 'Roast 50 mins - 1 hr', [HOUR]],
    ['a falling pair', 'Boil 1 hour or 20 minutes under pressure', [HOUR, 20 * MIN]],
    ['hours and minutes', 'Braise 1 hr 30 mins', [90 * MIN]],
    ['hours, "and", minutes', 'Braise 2 hours and 10 minutes', [130 * MIN]],
    ['hours, a comma, minutes', 'Braise 1 hour, 20 minutes', [80 * MIN]],
    ['a new time after a comma', 'Stew 1 hour, 5 minutes before the end add peas', [HOUR, 5 * MIN]],
    ['minutes and seconds', 'Whisk 2 min 30 sec', [150]],
    ['a fraction sign', 'Prove 1½ hours', [90 * MIN]],
    ['a mixed number', 'Prove 2 1/4 hours', [135 * MIN]],
    ['a hyphenated mixed number', 'Prove 1-1/2 hours', [90 * MIN]],
    ['a mixed number without its space', 'Prove 11/2 hours', [90 * MIN]],
    ['decimals', 'Chill 1.5 hours, then .5 hours', [90 * MIN, 30 * MIN]],
    ['a clock form', 'Smoke 1:45 hours', [105 * MIN]],
    ['a number word', 'Knead twenty-five minutes', [25 * MIN]],
    ['half an hour', 'Soak half an hour', [30 * MIN]],
    ['quarters', 'Soak three-quarters of an hour', [45 * MIN]],
    ['a half after the unit', 'Steam an hour and a half', [90 * MIN]],
    ['a half before the unit', 'Steam two and a half hours', [150 * MIN]],
    ['a half of something else', 'Fry 2 minutes and half cup later stir', [2 * MIN]],
    ['an article', 'Stir another minute, then a good hour', [MIN, HOUR]],
    ['a borrowed unit', 'Toss for a minute or two', [2 * MIN]],
    ['a filler', 'Give it 3 more minutes', [3 * MIN]],
    ['a range of minutes after hours', 'Roast 2 hours and 15 to 20 minutes', [140 * MIN]],
    ['the same time again', 'Bake 5 minutes. After another 5 minutes, turn', [300, 300]],
    ['an adjective', 'Melt in 15-second bursts', [15]],
    ['a gas mark before a fraction', 'Bake at gas 4 1/2 hour', [30 * MIN]],
    ['twelve hours', 'Brine 12 hours', [12 * HOUR]],
    ['over twelve hours', 'Brine 8-24 hours or 3 days', []],
    ['vague times', 'Wait a few minutes, a couple of hours or overnight', []],
    ['look-alikes', 'Fry a second batch of 2 minute steaks, as in the 1970s', []],
    ['"each" and "total"', 'Stir each minute for 20 total minutes', [MIN, 20 * MIN]],
    ['a range that lost a digit', 'Braise 1 to 1/2 hours', []],
    ['a half of the second one', 'Fill half of second tin', []],
    ['spaced letters', 'Make a h e a d', []],
    ['no time at all', 'Wait 0 minutes', []],
  ],
  fr: [
    ['a clock form', 'Mijoter 1 h 30, puis 2h05', [90 * MIN, 125 * MIN]],
    ['a range of clock forms', 'Compter 1h15 à 1h45', [105 * MIN]],
    ['a number after the hour that is not minutes', 'Cuire 1 h 50 cl de vin en plus', [HOUR]],
    ['minutes and bare seconds', 'Chauffer 2 min 30', [150]],
    ['abbreviations', 'Saisir 4 mn, mixer 20 s', [4 * MIN, 20]],
    ['the minute sign', "Cuire 25' à couvert", [25 * MIN]],
    ['a quarter', "Attendre un bon quart d'heure", [15 * MIN]],
    ['three quarters in digits', "Attendre 3/4 d’heure, ou 3/4 d'h", [45 * MIN, 45 * MIN]],
    ['a slash as a range', 'Dorer 3/4 minutes, puis 2/3 heures', [4 * MIN, 3 * HOUR]],
    ['a comma as a range', 'Cuire 10,15 minutes', [15 * MIN]],
    ['a decimal comma', 'Cuire 1,5 heure', [90 * MIN]],
    ['half', 'Reposer une petite demi-heure', [30 * MIN]],
    ['an article before a fraction', 'Reposer une 1/2 heure', [30 * MIN]],
    ['a half after the unit', 'Compter deux heures et demie', [150 * MIN]],
    ['a fraction after the unit', 'Compter 1 h 1/4', [75 * MIN]],
    ['quarters after the unit', 'Compter une heure trois quarts', [105 * MIN]],
    ['minutes in words after the hour', 'Compter une heure trente', [90 * MIN]],
    ['round numbers', 'Une vingtaine de minutes, puis une 10aine de min', [20 * MIN, 10 * MIN]],
    ['a round number in the plural', 'Une vingtaines de minutes', [20 * MIN]],
    ['a compound number', 'Cuire quarante-cinq minutes', [45 * MIN]],
    ['a filler', 'Laisser 5 bonnes minutes', [5 * MIN]],
    ['a thermostat before a fraction', 'Enfourner th. 6/7 1/2 heure', [30 * MIN]],
    ['look-alikes', "Dans une cocotte-minute, les 2 s'unissent 1 seconde fois", []],
  ],
  es: [
    ['an unsaid one', 'Guisa hora y media', [90 * MIN]],
    ['an unsaid one before minutes', 'Guisa hora y 20 minutos', [80 * MIN]],
    ['half', 'Reposa media horita y bate medio minuto', [30 * MIN, 30]],
    ['quarters', 'Asa tres cuartos de hora', [45 * MIN]],
    ['a quarter after the unit', 'Asa dos horas y cuarto', [135 * MIN]],
    ['a half of something else', 'Sofríe 5 minutos y medio vaso de vino después', [5 * MIN]],
    ['a range with "entre"', 'Cuece entre ocho y diez minutos', [10 * MIN]],
    ['two times with "y"', 'Dora 3 minutos y 5 minutos por el otro lado', [3 * MIN, 5 * MIN]],
    ['a borrowed unit', 'Enfría entre una hora y dos', [2 * HOUR]],
    ['a compound number', 'Hornea treinta y cinco minutos', [35 * MIN]],
    ['a decimal apostrophe', "Cuece 1'5 horas", [90 * MIN]],
    ['a food processor', 'Programa 7 min/90º/vel 3 y 15 seg/vel 8', [7 * MIN, 15]],
    ['a footnote', 'Deja levar 2 horas3 tapada', [2 * HOUR]],
    ['medium heat', 'Cuece a fuego medio 6 minutitos', [6 * MIN]],
    ['look-alikes', 'A la hora de servir, usa un segundo plato unos minutos', []],
  ],
};

describe.each(Object.entries(CASES) as [Language, Case[]][])(
  'durations in %s',
  (language, cases) => {
    test.each(cases)('%s', (_, text, seconds) => {
      expect(findDurations(text, language).map((found) => found.seconds)).toEqual(seconds);
    });
  },
);

test.each<[Language, string, string, number | null]>([
  ['en', 'Boil for 10 min. Drain.', '10 min', null],
  ['en', 'Boil 8 to 10 minutes more', '8 to 10 minutes', 8 * MIN],
  ['en', 'Roast 50 mins - 1 hr', '50 mins - 1 hr', 50 * MIN],
  ['en', 'Bake at gas 4 - 20 mins', '20 mins', null],
  ['en', 'Add 2 and 10 minutes later stir', '10 minutes', null],
  ['fr', 'Cuire entre 1 et 1 h 30', '1 et 1 h 30', HOUR],
  ['fr', 'Cuire 25/30 min', '25/30 min', 25 * MIN],
  ['en', 'A 5-to-7-minute boil', '5-to-7-minute', 5 * MIN],
  ['es', 'Entre los 10 y los 15 minutos', '10 y los 15 minutos', 10 * MIN],
  ['es', 'Cocina de 2 a 3 minutos', '2 a 3 minutos', 2 * MIN],
])('place and lower bound in %s: %s', (language, text, written, fromSeconds) => {
  const start = text.indexOf(written);
  expect(findDurations(text, language)).toMatchObject([
    {start, end: start + written.length, fromSeconds},
  ]);
});
