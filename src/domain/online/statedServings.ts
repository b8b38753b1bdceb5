import {NUMBER_WORDS} from '../amounts/measureWords';
import {lazily} from '../amounts/patterns';
import {MAX_BASE_SERVINGS} from './limits';

const pattern = lazily(() => {
  const count = `(\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})(?: ?(?:[-–]|to|or) ?\\d{1,3})?`;
  const about = ':? (?:about |approx\\S* |around |up to |enough for )?';
  const servings =
    '(?:\\w+ )?(?:servings?|portions?|people|persons|drinks?|cocktails?|glass(?:es)?)';
  return new RegExp(
    [
      `\\b(?<!each )(?:serves|feeds|servings(?=:))${about}${count}(?![\\d/]|[.,]\\d| ?(?:min|h(?:ou)?r|per|each))`,
      `\\b(?:makes|yields?|enough for)${about}${count} ${servings}`,
      `(?:^|[.(] ?)(?:for )?${count} (?:servings?|people)\\)?(?:\\.|$)`,
    ]
      .map((source) => `${source}(?![a-z])`)
      .join('|'),
    'im',
  );
});

/** What a text says: "Serves 2", "Makes 6 servings". A range counts as its lower end. */
export const statedServings = (text: string): number | null => {
  const written = pattern().exec(text)?.slice(1).find(Boolean)?.toLowerCase() ?? '';
  const count = Number(NUMBER_WORDS[written] ?? written);
  return count >= 1 && count <= MAX_BASE_SERVINGS ? count : null;
};
