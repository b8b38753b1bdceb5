import {
  type Art,
  blob,
  box,
  clipped,
  darker,
  lighter,
  move,
  oval,
  type Random,
  type Setting,
} from './kit';
import {toSvg} from './kit/light';
import {seededRandom} from './kit/random';
import {areaOf, spotsOf} from './placement';
import {PARTS} from './registry';
import type {Layer, Picture} from './schema';

const PIXELS = 576;

const drawLayer = (layer: Layer, setting: Setting, random: Random): Art => {
  const part = PARTS.get(layer.part);
  if (!part || part.kind === 'vessel') throw new Error(`No part is named "${layer.part}"`);
  const {colour = part.colour, accent, size, level} = layer;
  const area = {...areaOf(setting, layer)};
  if (level) {
    area.y += area.ry * (1 - level[0] - level[1]);
    area.ry *= Math.abs(level[1] - level[0]);
  }

  if (part.kind === 'piece') {
    const copies = spotsOf(layer, part, area, random).map(({point, turn}) => {
      const isLoose = layer.n > 1 && ['scatter', 'heap'].includes(layer.place);
      const tint = isLoose ? Math.round(random(-1.4, 1.4)) : 0;
      const tinted = tint < 0 ? darker(colour, 0.07) : lighter(colour, tint * 0.07);
      const scale = size * (isLoose ? random(0.88, 1.12) : 1);
      return move(part.draw({colour: tinted, accent, random}), ...point, turn, scale);
    });
    return move(copies, area.x, area.y);
  }

  const {rx, ry} = area;
  const isWhole = layer.at === undefined && layer.spread === undefined;
  const pool = layer.at === 'mouth' ? oval(rx, ry) : blob(random, rx, ry, 0.06, 14);
  const path = level ? box(rx * 2, ry * 2, 0) : (isWhole && setting.outline) || pool;
  return move(part.draw({colour, accent, random, rx, ry, path, size}), area.x, area.y, layer.turn);
};

const isOver = ({over, at}: Layer): boolean => over ?? (at === 'rim' || at === 'mouth');

/** The picture as SVG. Each layer has its own seed, so that editing one leaves the others alone. */
export const drawPicture = (id: string, picture: Picture): string => {
  const vessel = PARTS.get(picture.vessel);
  if (vessel?.kind !== 'vessel') throw new Error(`No vessel is named "${picture.vessel}"`);
  const setting = vessel.draw(picture.colour ?? vessel.colour);
  const draw = (over: boolean): Art =>
    picture.layers
      .filter((layer) => isOver(layer) === over)
      .map((layer) =>
        drawLayer(
          layer,
          setting,
          seededRandom(JSON.stringify([id, layer.part, layer.at, layer.of, layer.n])),
        ),
      );
  const inside = setting.clip ? clipped(setting.clip, draw(false)) : draw(false);
  return toSvg([setting.back, inside, setting.front ?? '', draw(true)], PIXELS);
};
