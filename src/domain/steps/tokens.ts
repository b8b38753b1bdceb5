export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** In lower case, without accents, and with one spelling for each kind of mark. */
  text: string;
  kind: 'digits' | 'word' | 'mark';
}

// º and ª are letters to Unicode, but cooks type them for the degree sign.
const TOKEN = /(\d+)|((?:(?![ºª])[\p{L}\p{M}]){1,60})|[^\s\u200b]|\n/gu;
const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;

const MARK_SPELLINGS = new Map(
  Object.entries({'°': 'ºª˚⁰', '-': '‐‑‒–—−', "'": '’‘´′', '"': '”″', '/': '⁄'}).flatMap(
    ([mark, spellings]) => [...spellings].map((spelling) => [spelling, mark] as const),
  ),
);

const foldWord = (word: string): string =>
  NOT_ASCII.test(word)
    ? word.toLowerCase().normalize('NFD').replace(ACCENTS, '').replace(/œ/g, 'oe')
    : word.toLowerCase();

/** Cuts text into runs of digits, words and single marks. Spaces go; line breaks stay as marks. */
export const tokenize = (text: string): Token[] => {
  const tokens: Token[] = [];
  // Much faster than matchAll, which copies the pattern on every call.
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const {0: written, 1: digits, 2: word, index: start} = match;
    const end = start + written.length;
    if (digits) tokens.push({text: digits, kind: 'digits', start, end});
    else if (word) tokens.push({text: foldWord(word), kind: 'word', start, end});
    else tokens.push({text: MARK_SPELLINGS.get(written) ?? written, kind: 'mark', start, end});
  }
  return tokens;
};

export const textAt = (tokens: Token[], at: number): string => tokens[at]?.text ?? '';

/** Whether the token at `at` follows the one before it with no space. */
export const isAttached = (tokens: Token[], at: number): boolean =>
  tokens[at] !== undefined && tokens[at - 1]?.end === tokens[at].start;

/** Whether the word at `at` is cut short by an apostrophe, as the "s" of "s'il" is. */
export const isElided = (tokens: Token[], at: number): boolean =>
  textAt(tokens, at + 1) === "'" && isAttached(tokens, at + 2) && tokens[at + 2]?.kind === 'word';

/** Where the tokens from `first` up to, but not including, `next` lie in the text. */
export const rangeOf = (tokens: Token[], first: number, next: number): TextRange => ({
  start: tokens[first]?.start ?? 0,
  end: tokens[next - 1]?.end ?? 0,
});
