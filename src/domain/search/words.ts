const LIGATURES: Record<string, string> = {œ: 'oe', æ: 'ae', ß: 'ss', ı: 'i'};

/** The words of a text, without case or accents. */
export const plainWords = (text: string): string[] =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæßı]/g, (letter) => LIGATURES[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];
