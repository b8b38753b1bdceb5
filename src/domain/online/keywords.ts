import type {OnlineRecord} from './record';

/** One spelling for "Side Dish", "SideDish" and "side-dishes". */
export const keywordOf = (label: string): string =>
  label
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/(?<=ch|sh)es$|(?<!s)s$/, '');

/** Turns `{cozy: 'soup, stew'}` into a look-up from each keyword to the rows that list it. */
export const keywordTable = <Row extends string>(
  rows: Record<Row, string>,
): ((label: string) => Row[]) => {
  let table: Map<string, Row[]> | undefined;
  const build = (): Map<string, Row[]> => {
    const built = new Map<string, Row[]>();
    for (const [row, labels] of Object.entries(rows) as [Row, string][]) {
      for (const keyword of labels.split(',').map(keywordOf)) {
        built.set(keyword, [...(built.get(keyword) ?? []), row]);
      }
    }
    return built;
  };
  return (label) => (table ??= build()).get(keywordOf(label)) ?? [];
};

/** The record's category, then its tags. */
export const labelsOf = ({category, tags}: OnlineRecord): string[] =>
  category === null ? tags : [category, ...tags];
