import {singularOf} from './englishNouns';
import {type IngredientLine, meantUnit} from './ingredientLine';
import {CONTAINERS} from './measureWords';
import {lazily, NUMBER_START} from './patterns';
import {type Amount, measureUnitPattern, QUANTITY, readAmount} from './readAmount';
import {wordAmount, type WordingOptions, wordTerms} from './wordAmount';

const patterns = lazily(() => {
  const unit = measureUnitPattern();
  const size = `${QUANTITY}[ -]?${unit}(?: ?/ ?${QUANTITY}[ -]?${unit})?`;
  return {
    leadingSize: new RegExp(`^(?:[x×] ?)?(?:\\( ?(${size}) ?\\)|(${size}))|^[x×](?: |$)`, 'i'),
    anyAmount: new RegExp(
      `${NUMBER_START}(${QUANTITY})[ -]?(${unit})(?: ?/ ?${QUANTITY}[ -]?${unit})?`,
      'gi',
    ),
  };
});

export const namesContainer = (text: string): boolean =>
  text
    .toLowerCase()
    .split(/[^a-z]+/)
    .some((word) => CONTAINERS.has(singularOf(word)));

/** A size is converted but never scaled, and in its own system it stays as the label has it. */
export const wordPackSize = (
  size: Amount,
  line: IngredientLine,
  options: WordingOptions,
): string => {
  const {qty, qtyMax, unit} = size;
  if (unit === 'oz' && options.units === 'us' && qtyMax === null) {
    return wordTerms([{value: qty, unit}], options.language);
  }
  return wordAmount({...size, unit: unit && meantUnit(unit, line)}, {...options, factor: 1}).text;
};

/**
 * Rewrites the amounts that follow a line's own. The size of each thing counted ("2 x 400g tins")
 * is bracketed and only converted; any other amount ("3 rashers (100g)") scales with the line.
 */
export const rewordTail = (tail: string, line: IngredientLine, options: WordingOptions): string => {
  const {leadingSize, anyAmount} = patterns();
  const isCount = line.unit === null;
  const bracketed = isCount
    ? tail.replace(leadingSize, (_, inBrackets?: string, bare?: string) => {
        const size = inBrackets ?? bare;
        return size ? `(${size})` : '';
      })
    : tail;
  const givesSizes = /\beach\b/i.test(tail) || namesContainer(tail);

  return bracketed.replace(anyAmount, (written, quantity: string, unit: string, at: number) => {
    const amount = readAmount(quantity, unit);
    if (!amount?.unit) return written;
    return givesSizes || (isCount && at === 1)
      ? wordPackSize(amount, line, options)
      : wordAmount({...amount, unit: meantUnit(amount.unit, line)}, options).text;
  });
};
