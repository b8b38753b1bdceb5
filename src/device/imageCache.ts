import {Image} from 'expo-image';

export const clearImageCache = async (): Promise<void> => {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
};
