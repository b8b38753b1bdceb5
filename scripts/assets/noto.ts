import {icons} from '@iconify-json/noto';

export const isPicture = (name: string): boolean => name in icons.icons;

export const pictureSvg = (name: string, size: number): Buffer => {
  const body = icons.icons[name]?.body;
  if (!body) throw new Error(`Noto Emoji has no picture named "${name}"`);
  const frame = `width="${size}" height="${size}" viewBox="0 0 ${icons.width} ${icons.height}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${body}</svg>`);
};
