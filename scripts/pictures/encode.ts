import sharp from 'sharp';

/** As good as lets 400 pictures fit in 6 MB. */
export const WEBP = {quality: 32, alphaQuality: 30, effort: 4};

export const encode = (svg: string): Promise<Buffer> =>
  sharp(Buffer.from(svg)).webp(WEBP).toBuffer();
