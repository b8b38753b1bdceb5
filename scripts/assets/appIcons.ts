import sharp from 'sharp';

import brand from '../../assets/brand.json';
import {writeGenerated} from '../generatedFiles';
import {LOGO_SIZE, logoMark} from './logo';

interface AppIcon {
  pixels: number;
  /** How much the mark is enlarged about the centre. */
  scale: number;
  tile?: {fill: string; cornerShare: number};
  ink?: string;
}

/** A launcher may crop an adaptive icon to a circle 66/108 as wide as the picture. */
const ADAPTIVE_SCALE = 0.64;

const ICONS: Record<string, AppIcon> = {
  icon: {pixels: 1024, scale: 1, tile: {fill: brand.green, cornerShare: 0}},
  adaptive: {pixels: 1024, scale: ADAPTIVE_SCALE},
  monochrome: {pixels: 1024, scale: ADAPTIVE_SCALE, ink: '#FFF'},
  notification: {pixels: 96, scale: 1.12, ink: '#FFF'},
  splash: {pixels: 1024, scale: 0.92, tile: {fill: brand.green, cornerShare: 0.5}},
  'splash-dark': {pixels: 1024, scale: 0.92, tile: {fill: brand.deepGreen, cornerShare: 0.5}},
  favicon: {pixels: 96, scale: 1.08, tile: {fill: brand.green, cornerShare: 0.22}},
};

const svgOf = ({scale, tile, ink}: AppIcon): string => {
  const size = `width="${LOGO_SIZE}" height="${LOGO_SIZE}"`;
  const shift = (LOGO_SIZE * (1 - scale)) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size}>`,
    tile ? `<rect ${size} rx="${LOGO_SIZE * tile.cornerShare}" fill="${tile.fill}"/>` : '',
    `<g transform="translate(${shift} ${shift}) scale(${scale})">${logoMark(ink)}</g></svg>`,
  ].join('');
};

export const writeAppIcons = async (): Promise<void> => {
  await Promise.all(
    Object.entries(ICONS).map(async ([name, icon]) => {
      const image = sharp(Buffer.from(svgOf(icon))).resize(icon.pixels);
      // The App Store refuses an icon with an alpha channel, even an unused one.
      if (icon.tile?.cornerShare === 0) image.removeAlpha();
      writeGenerated(`app/${name}.png`, await image.png().toBuffer());
    }),
  );
};
