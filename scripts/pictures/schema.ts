import * as v from 'valibot';

import {ANY} from './kit';
import {COLOURS} from './kit/colours';
import {PARTS} from './registry';

export const PLACEMENTS = ['scatter', 'heap', 'ring', 'row', 'fan', 'grid'] as const;

export const REGIONS = [
  'centre',
  'left',
  'right',
  'top',
  'bottom',
  'top-left',
  'top-right',
  'bottom-left',
  'bottom-right',
  'mouth',
  'rim',
] as const;

const colour = v.pipe(
  v.string("Not a colour: put '#rrggbb' in quotes"),
  v.transform((name) => COLOURS[name] ?? name),
  v.regex(/^#[0-9a-f]{6}$/i, ({received}) => `${received} is neither a named colour nor '#rrggbb'`),
);

const between = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const pair = (min: number, max: number): v.GenericSchema<[number, number]> =>
  v.strictTuple([between(min, max), between(min, max)]);

const partName = (what: 'vessel' | 'part'): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check(
      (name) => PARTS.has(name) && (PARTS.get(name)?.kind === 'vessel') === (what === 'vessel'),
      ({received}) => `No ${what} is named ${received}`,
    ),
  );

export const layerSchema = v.strictObject({
  part: partName('part'),
  of: v.optional(v.string()),
  n: v.optional(v.pipe(between(1, 200), v.integer()), 1),
  place: v.optional(v.picklist(PLACEMENTS), 'scatter'),
  at: v.optional(
    v.union([v.picklist(REGIONS), pair(-100, 100)], `Not [x, y] or one of ${REGIONS.join(', ')}`),
  ),
  spread: v.optional(
    v.union([between(0, 100), pair(0, 100)], 'Not a radius or [rx, ry], up to 100'),
  ),
  size: v.optional(between(0.1, 6), 1),
  turn: v.optional(between(-360, 360)),
  colour: v.optional(colour),
  accent: v.optional(colour),
  level: v.optional(pair(0, 1)),
  over: v.optional(v.boolean()),
});
export type Layer = v.InferOutput<typeof layerSchema>;

export const pictureSchema = v.strictObject({
  vessel: partName('vessel'),
  colour: v.optional(colour),
  layers: v.pipe(v.array(layerSchema), v.minLength(1)),
});
export type Picture = v.InferOutput<typeof pictureSchema>;

/** Why a layer may not appear in a recipe of these ingredients, if it may not. */
export const ingredientProblem = ({part, of}: Layer, items: string[]): string | undefined => {
  const found = PARTS.get(part);
  const shows = of ? [of] : found && 'shows' in found ? found.shows : [];
  if (shows.includes(ANY)) return `Say with "of" which ingredient "${part}" shows`;
  if (shows.length === 0 || shows.some((id) => items.includes(id))) return undefined;
  return `"${part}" shows ${shows.join(' or ')}, which the recipe lacks`;
};
