/** "1.5", or "1,5" as French and Spanish write it. Blank is 0, and anything else is NaN. */
export const decimalValue = (text: string): number =>
  /^\d*[.,]?\d*$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;

/** A decimal, a fraction or a mixed number, in digits or with a glyph: "2-1/2", "2 and ½". */
export const numberValue = (text: string): number =>
  text
    .replace(/[¼-¾⅐-⅞]/, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .split(/(?:[\s&-]|and)+/i)
    .reduce((sum, part) => {
      const [numerator = '', denominator = '1'] = part.split(/[/⁄]/);
      return sum + decimalValue(numerator) / decimalValue(denominator);
    }, 0);
