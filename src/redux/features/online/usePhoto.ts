import {useEffect, useState} from 'react';

import {fetchPhoto} from '../../../dao/recipeSource/fetchPhoto';
import {loadedPhoto, loadPhoto} from '../../../device/imageCache';

/** The photograph at `url` as a data address, or undefined while it loads and if it fails. */
export const usePhoto = (url: string | null): string | undefined => {
  const [loaded, setLoaded] = useState<{url: string; data: string}>();

  useEffect(() => {
    if (url === null) return undefined;
    let wanted = true;
    loadPhoto(url, fetchPhoto).then(
      (data) => wanted && setLoaded({url, data}),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [url]);

  if (url === null) return undefined;
  return loaded?.url === url ? loaded.data : loadedPhoto(url);
};
