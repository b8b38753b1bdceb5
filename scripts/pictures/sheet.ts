import sharp from 'sharp';

import {encode} from './encode';

const GROUNDS = ['#fde3c5', '#d9edf9', '#d7f1dc', '#fcdde8', '#fdf0b8'];
const SLICE = 56;

export interface Cell {
  label: string;
  svg: string;
}

const escaped = (text: string): string =>
  text.replace(/[&<]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Each picture as the app gets it, large on a light ground and slice-sized on a dark one. */
export const writeSheet = async (
  file: string,
  cells: Cell[],
  columns = 5,
  large = 300,
): Promise<number> => {
  const [width, height] = [large + SLICE + 8, large + 26];
  const corner = (i: number): {left: number; top: number} => ({
    left: (i % columns) * width,
    top: Math.floor(i / columns) * height,
  });
  const frames = cells.map(({label}, i) => {
    const {left, top} = corner(i);
    return `<g transform="translate(${left} ${top})"><rect width="${large}" height="${large}" rx="12" fill="${GROUNDS[i % GROUNDS.length]}"/><rect x="${large}" width="${SLICE + 4}" height="${SLICE + 4}" rx="8" fill="#1d1b1a"/><text x="4" y="${large + 18}" font-family="sans-serif" font-size="16">${escaped(label)}</text></g>`;
  });
  const images = await Promise.all(cells.map(({svg}) => encode(svg)));
  const copies = images.flatMap((image, i) => {
    const {left, top} = corner(i);
    return [
      {size: large, left, top},
      {size: SLICE, left: left + large + 2, top: top + 2},
    ].map(async ({size, ...place}) => ({
      input: await sharp(image).resize(size).png({compressionLevel: 0}).toBuffer(),
      ...place,
    }));
  });
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * Math.min(columns, cells.length)}" height="${height * Math.ceil(cells.length / columns)}"><rect width="100%" height="100%" fill="#fff"/>${frames.join('')}</svg>`;
  await sharp(Buffer.from(ground))
    .composite(await Promise.all(copies))
    .toFile(file);
  return images.reduce((bytes, image) => bytes + image.length, 0) / images.length;
};
