import type {Language} from '../language';
import {layoutVocabulary} from './layoutVocabulary';
import {splitSentences} from './sentences';
import {hasWords, splitNumbered, withoutLabel, withoutLabels, type Line} from './stepLabels';
import {tokenize} from './tokens';

const LONGEST_BLOCK = 300;
const LONGEST_HEADING = 45;
/** Text is wrapped at a margin, so a shorter line was ended on purpose. */
const SHORTEST_WRAPPED_LINE = 50;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]|<br ?\/?>/i;
const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]/g;
const SPACES = /[\s\u2800]{2,}|[\t\u2800]/g;

const endsWithStop = (text: string): boolean => /[.!?…][)"”'’» ]*$/.test(text.slice(-4));
const startsInLowerCase = (text: string): boolean => /^\p{Ll}/u.test(text);

const continuesOn = (line: string, next: Line, language: Language): boolean => {
  if (next.isMarked) return false;
  const {unfinished, abbreviations} = layoutVocabulary(language);
  const [beforeLast = '', last = ''] = [
    '',
    ...tokenize(line.slice(-20)).map(({text}) => text),
  ].slice(-2);
  if (last === ',' || unfinished.has(last)) return true;
  if (last === '.' && abbreviations.has(beforeLast)) return !/^\p{Lu}/u.test(next.text);
  if (endsWithStop(line) || !startsInLowerCase(next.text)) return false;
  // Some authors use no capitals or stops at all, and then each short line is a step.
  return !startsInLowerCase(line) || line.length >= SHORTEST_WRAPPED_LINE;
};

const rejoinWrapped = (lines: Line[], language: Language): Line[] => {
  const blocks: Line[] = [];
  lines.forEach((line, index) => {
    const block = blocks[blocks.length - 1];
    if (block && continuesOn(lines[index - 1]?.text ?? '', line, language)) {
      block.text += ` ${line.text}`;
    } else blocks.push({...line});
  });
  return blocks;
};

const isHeading = ({text, isMarked}: Line, next: Line, language: Language): boolean => {
  if (text.length > 2 * LONGEST_HEADING) return false;
  if (/(:| [-–])$/.test(text)) return true;
  if (text.length > LONGEST_HEADING) return false;
  if (/\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text) && /\p{Ll}/u.test(next.text)) return true;
  if (endsWithStop(text) || /^\d/.test(text) || (isMarked && next.isMarked)) return false;

  const {prepositions, headings} = layoutVocabulary(language);
  const tokens = tokenize(text);
  if (tokens.length <= 3 && tokens.some((token) => headings.has(token.text))) return true;
  const isInstruction = tokens
    .slice(1)
    .some((token) => token.kind === 'digits' || prepositions.has(token.text));
  const isOverProse =
    next.text.endsWith(':') ||
    next.text.length > 2 * LONGEST_HEADING ||
    (endsWithStop(next.text) && next.text.length > text.length);
  return isOverProse && !isInstruction;
};

const asLeadIn = (heading: string): string =>
  /[:.!?–-]$/.test(heading) ? `${heading} ` : `${heading}: `;

const stepsOfBlock = (block: string, language: Language): string[] =>
  block.length <= LONGEST_BLOCK
    ? [block]
    : splitSentences(block, language)
        .map((sentence, index) => (index === 0 ? sentence : withoutLabel(sentence, language)))
        .filter(hasWords);

/** Cuts a recipe's instructions into the pages of cook mode. */
export const splitSteps = (instructions: string, language: Language): string[] => {
  const lines = instructions
    .split(LINE_BREAK)
    .map((line) => line.replace(INVISIBLE, '').replace(SPACES, ' ').trim())
    .flatMap((line) => splitNumbered(line, language))
    .filter((line) => line !== '');
  const blocks = rejoinWrapped(withoutLabels(lines, language), language);

  let leadIn = '';
  return blocks.flatMap((block, index) => {
    const next = blocks[index + 1];
    if (next && leadIn.length < LONGEST_BLOCK && isHeading(block, next, language)) {
      leadIn += asLeadIn(block.text);
      return [];
    }
    const [first = '', ...rest] = stepsOfBlock(block.text, language);
    const steps = [leadIn + first, ...rest];
    leadIn = '';
    return steps;
  });
};
