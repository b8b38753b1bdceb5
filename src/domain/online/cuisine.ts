import {CUISINES} from '../recipes/tags';
import {keywordOf, keywordTable} from './keywords';
import type {OnlineRecord} from './record';

const cuisinesAlsoCalled = keywordTable({
  american: 'United States, USA',
  argentinian: 'Argentine, Argentinean',
  british: 'English, Scottish, Welsh',
  persian: 'Iranian',
});

const NO_CUISINE = new Set(['', 'unknown', 'other', 'none', 'na']);

/** The app's own name for the record's area, which has translations, or else the record's word. */
export const cuisineOf = ({area}: OnlineRecord): string | null => {
  const keyword = keywordOf(area ?? '');
  if (area === null || NO_CUISINE.has(keyword)) return null;
  const known = CUISINES.find((cuisine) => cuisine.replace('-', '') === keyword);
  return known ?? cuisinesAlsoCalled(area)[0] ?? area;
};
