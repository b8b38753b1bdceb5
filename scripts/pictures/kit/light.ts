import {darker, lighter} from './colours';

/** Markup, or any nesting of it. */
export type Art = string | false | Art[];

export const markup = (art: Art): string =>
  Array.isArray(art) ? art.map(markup).join('') : art || '';

// The light comes from the top left however a piece is turned. So whatever depends on it holds a
// mark, ~degrees~, from which `move` takes each turn, and which `toSvg` resolves at the end.
const LIGHT = '~55~';

export const litFill = (colour: string): string => `url(#lit-${colour.slice(1)}-${LIGHT})`;

export const glowFill = (colour: string): string => `url(#glow-${colour.slice(1)})`;

/** Lit as an upright cylinder. */
export const wallFill = (colour: string): string => `url(#wall-${colour.slice(1)})`;

/** Shifts away from the light, or towards it for a negative distance. */
export const cast = (distance: number, art: Art): string =>
  `<g transform="cast(${LIGHT} ${distance})">${markup(art)}</g>`;

export const move = (
  art: Art,
  x: number,
  y: number,
  turn = 0,
  scale = 1,
  scaleY = scale,
): string => {
  const relit = markup(art).replace(
    /~(-?\d+)~/g,
    (_, angle) => `~${Math.round(Number(angle) - turn)}~`,
  );
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale} ${scaleY})">${relit}</g>`;
};

const stop = (offset: number, colour: string, opacity = 1): string =>
  `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`;

const gradient = (id: string): string => {
  const [kind, hex, angle] = id.split('-');
  const colour = `#${hex}`;
  if (kind === 'glow') {
    return `<radialGradient id="${id}">${stop(0, colour)}${stop(0.45, colour, 0.65)}${stop(1, colour, 0)}</radialGradient>`;
  }
  if (kind === 'wall') {
    return `<linearGradient id="${id}">${stop(0, darker(colour, 0.06))}${stop(0.22, lighter(colour, 0.2))}${stop(0.6, colour)}${stop(1, darker(colour, 0.24))}</linearGradient>`;
  }
  return `<radialGradient id="${id}" cx=".3" r=".75" gradientTransform="rotate(${angle} .5 .5)">${stop(0, lighter(colour, 0.24))}${stop(0.5, colour)}${stop(1, darker(colour, 0.22))}</radialGradient>`;
};

/** The whole document, from -100 to 100 each way. Gradients are defined from their own names. */
export const toSvg = (art: Art, pixels: number): string => {
  const body = markup(art)
    .replace(/cast\(~(-?\d+)~ (\S+?)\)/g, (_, angle, distance) => {
      const radians = (Number(angle) * Math.PI) / 180;
      return `translate(${Math.cos(radians) * Number(distance)} ${Math.sin(radians) * Number(distance)})`;
    })
    .replace(/~(-?\d+)~/g, (_, angle) =>
      String((((Math.round(Number(angle) / 30) * 30) % 360) + 360) % 360),
    )
    .replace(/\d+\.\d{3,}(e-\d+)?/g, (number) => Number(number).toFixed(2));
  const gradients = [...new Set(body.match(/(?<=url\(#)(lit|glow|wall)-[^)]+/g))].map(gradient);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-100 -100 200 200" stroke-linecap="round" stroke-linejoin="round"><defs>${gradients.join('')}</defs>${body}</svg>`;
};
