import type {Art} from './light';
import type {Random} from './random';

export interface Area {
  x: number;
  y: number;
  rx: number;
  ry: number;
  square?: boolean;
}

export interface Brush {
  colour: string;
  /** The layer's second colour, for a filling, a glaze or a skin. */
  accent: string | undefined;
  random: Random;
}

export interface CoverBrush extends Brush {
  rx: number;
  ry: number;
  /** The outline to fill, about the origin. */
  path: string;
  /** The layer's `size`, for the grain of the texture. */
  size: number;
}

interface Food {
  /** The ingredients that it can stand for. With none, any recipe may use it. */
  shows: string[];
  colour: string;
}

export interface Piece extends Food {
  kind: 'piece';
  radius: number;
  upright: boolean;
  draw: (brush: Brush) => Art;
}

interface Cover extends Food {
  kind: 'cover';
  draw: (brush: CoverBrush) => Art;
}

export interface Setting {
  back: Art;
  /** Drawn over the food, as the wall of a glass is. */
  front?: Art;
  area: Area;
  /** What a cover fills, about the area's centre. Without it, a cover is a loose pool. */
  outline?: string;
  /** Cuts off the food that is not `over`. */
  clip?: string;
  /** The opening of a vessel seen from the side. */
  mouth?: Area;
}

interface Vessel {
  kind: 'vessel';
  colour: string;
  draw: (colour: string) => Setting;
}

export type Part = Piece | Cover | Vessel;

/** As a part's `shows`: a plain shape, whose layer must name its ingredient with `of`. */
export const ANY = '?';

export const CHICKEN =
  'chicken-breast chicken-thigh bone-in-chicken-thigh cooked-chicken whole-chicken';

const ids = (shows: string): string[] => shows.match(/\S+/g) ?? [];

/** One of something, drawn about the origin and turned at random. `radius` spaces the copies. */
export const piece = (
  shows: string,
  colour: string,
  radius: number,
  draw: Piece['draw'],
): Piece => ({kind: 'piece', shows: ids(shows), colour, radius, upright: false, draw});

/** A piece that is never turned at random, such as one seen from the side. */
export const upright: typeof piece = (...details) => ({...piece(...details), upright: true});

/** Something that spreads over an area. */
export const cover = (shows: string, colour: string, draw: Cover['draw']): Cover => ({
  kind: 'cover',
  shows: ids(shows),
  colour,
  draw,
});

export const vessel = (colour: string, draw: Vessel['draw']): Vessel => ({
  kind: 'vessel',
  colour,
  draw,
});
