import type {Language} from '../domain/language';
import amounts from './texts/amounts.json';
import backup from './texts/backup.json';
import category from './texts/category.json';
import clearData from './texts/clearData.json';
import common from './texts/common.json';
import cook from './texts/cook.json';
import crash from './texts/crash.json';
import cuisine from './texts/cuisine.json';
import diet from './texts/diet.json';
import effort from './texts/effort.json';
import effortTime from './texts/effortTime.json';
import equipment from './texts/equipment.json';
import home from './texts/home.json';
import household from './texts/household.json';
import length from './texts/length.json';
import licences from './texts/licences.json';
import mealType from './texts/mealType.json';
import meals from './texts/meals.json';
import message from './texts/message.json';
import note from './texts/note.json';
import recipe from './texts/recipe.json';
import search from './texts/search.json';
import settings from './texts/settings.json';
import startFailure from './texts/startFailure.json';
import taste from './texts/taste.json';
import timers from './texts/timers.json';
import units from './texts/units.json';
import vibe from './texts/vibe.json';
import vibeMeaning from './texts/vibeMeaning.json';
import wheel from './texts/wheel.json';

// A file for each screen or topic, with its languages side by side.
const TOPICS = {
  amounts,
  backup,
  category,
  clearData,
  common,
  cook,
  crash,
  cuisine,
  diet,
  effort,
  effortTime,
  equipment,
  home,
  household,
  length,
  licences,
  mealType,
  meals,
  message,
  note,
  recipe,
  search,
  settings,
  startFailure,
  taste,
  timers,
  units,
  vibe,
  vibeMeaning,
  wheel,
};

export type Texts = {[Topic in keyof typeof TOPICS]: (typeof TOPICS)[Topic]['en']};

export const textsIn = (language: Language): Texts =>
  Object.fromEntries(
    Object.entries(TOPICS).map(([topic, texts]) => [topic, texts[language]]),
  ) as Texts;
