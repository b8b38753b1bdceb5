import type {TextRange} from './tokens';

export interface Edit extends TextRange {
  text: string;
}

/** The ranges in order of position. Of two that overlap, the one that starts first is kept. */
export const inTextOrder = <Range extends TextRange>(ranges: Range[]): Range[] => {
  let reached = 0;
  return [...ranges]
    .sort((left, right) => left.start - right.start)
    .filter(({start, end}) => {
      if (start < reached) return false;
      reached = end;
      return true;
    });
};

export const applyEdits = (text: string, edits: Edit[]): string => {
  let edited = '';
  let reached = 0;
  for (const edit of inTextOrder(edits)) {
    edited += text.slice(reached, edit.start) + edit.text;
    reached = edit.end;
  }
  return edited + text.slice(reached);
};

/** Puts words in place of a range, apart from any word that ran into it, as in "fan180°C". */
export const wordEdit = (text: string, {start, end}: TextRange, words: string): Edit => ({
  start,
  end,
  text: /\p{L}/u.test(text.charAt(start - 1)) ? ` ${words}` : words,
});
