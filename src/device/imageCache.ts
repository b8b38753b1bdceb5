import {Image} from 'expo-image';

const MOST_CHARACTERS = 16_000_000;

/** Photographs are kept in memory only, by their address, the oldest first. */
const photos = new Map<string, {loading: Promise<string>; data?: string}>();

const dropOldest = (): void => {
  let total = 0;
  for (const [url, {data = ''}] of [...photos].reverse()) {
    total += data.length;
    if (total > MOST_CHARACTERS) photos.delete(url);
  }
};

export const loadedPhoto = (url: string): string | undefined => photos.get(url)?.data;

/** Views that show the same photograph share one request. One that failed is asked for again. */
export const loadPhoto = async (
  url: string,
  load: (url: string) => Promise<string>,
): Promise<string> => {
  const photo = photos.get(url) ?? {loading: load(url)};
  photos.set(url, photo);
  try {
    photo.data = await photo.loading;
  } catch (error) {
    photos.delete(url);
    throw error;
  }
  dropOldest();
  return photo.data;
};

export const clearImageCache = async (): Promise<void> => {
  photos.clear();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
};
