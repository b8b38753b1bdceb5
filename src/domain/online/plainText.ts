import {Parser} from 'htmlparser2';

import {MAX_RECORD_CHARACTERS} from './limits';

const BLOCKS = 'p div br hr li ol ul dl dt dd h[1-6] tr table section article blockquote'.split(
  ' ',
);
const OTHER_TAGS = `a abbr b big center code em font i img ins label mark nobr o:p s script small
  span strong style sub sup tbody td th thead time u`.split(/\s+/);
const BLOCK = new RegExp(`^(?:${BLOCKS.join('|')})$`);

// A parser would swallow what follows "<" in "cook for <a minute", and read "&not" in "salt&notes".
const STRAY_MARKUP = new RegExp(
  `<(?!!--|/?(?:${[...BLOCKS, ...OTHER_TAGS].join('|')})(?:\\s[^<>=]{1,100}=[^<>]{0,2000})?\\s?/?>)|&(?!#?\\w{1,32};|(?:deg[cf]?|nbsp|frac\\d\\d)\\b)`,
  'gi',
);
const RAISED_NUMERATOR = /(?<=\d)(?=<sup>\d{1,2}<\/sup> ?(?:[/⁄]|&frasl;|&#8260;))/gi;

const withoutMarkup = (html: string): string => {
  let text = '';
  let isHidden = false;
  const onTag = (name: string, opens: boolean): void => {
    if (name === 'script' || name === 'style') isHidden = opens;
    if (BLOCK.test(name)) text += '\n';
    if (name === 'td' || name === 'th') text += ' ';
  };
  new Parser({
    onopentagname: (name) => onTag(name, true),
    onclosetag: (name) => onTag(name, false),
    ontext: (piece) => (text += isHidden ? '' : piece),
  }).end(
    html
      .replace(RAISED_NUMERATOR, ' ')
      .replace(STRAY_MARKUP, (mark) => (mark === '<' ? '&lt;' : '&amp;')),
  );
  return text;
};

/** Half of an emoji cannot be stored or put in a link. Hermes has no `toWellFormed`. */
export const wellFormed = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (found) =>
    found.length === 2 ? found : '\ufffd',
  );

/**
 * The text that a browser would show, with "1³⁄₄" and full-width digits in plain digits. Text too
 * long for a record is not parsed, since deeply nested tags take quadratic time.
 */
export const plainText = (written: string): string =>
  wellFormed(
    written.length <= MAX_RECORD_CHARACTERS && /[<&]/.test(written)
      ? withoutMarkup(written)
      : written,
  )
    .replace(/[\u00ad\u200b\u2060\ufeff]/g, '')
    .replace(/(\d?)([¹²³⁰⁴-⁹]{1,2}[/⁄][₀-₉\d]{1,2})/g, (_, whole: string, fraction: string) =>
      `${whole} ${fraction.normalize('NFKC')}`.trim(),
    )
    .replace(/[０-９／]/g, (sign) => sign.normalize('NFKC'));
