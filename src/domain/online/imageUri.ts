const LOOPBACK_HOSTS = new Set(['localhost', '127.0.0.1', '[::1]']);

export const parseUrl = (address: string): URL | null => {
  try {
    return new URL(address);
  } catch {
    return null;
  }
};

/** The image's address if it may be loaded: any other host would learn what the user looks at. */
export const allowedImageUri = (
  image: string | null,
  origins: readonly string[],
): string | null => {
  const url = image === null ? null : parseUrl(image);
  if (!url || url.username || url.password || !origins.includes(url.origin)) return null;
  const isSecure =
    url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK_HOSTS.has(url.hostname));
  return isSecure ? url.href : null;
};
