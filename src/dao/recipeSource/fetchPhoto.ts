import {transport} from './transport';

/** As many arguments as one call can safely take. */
const BYTES_A_CALL = 8192;

const toBase64 = (bytes: Uint8Array): string => {
  let binary = '';
  for (let at = 0; at < bytes.length; at += BYTES_A_CALL) {
    binary += String.fromCharCode(...bytes.subarray(at, at + BYTES_A_CALL));
  }
  return btoa(binary);
};

/** As a data address, since an image view that fetched it would follow redirects and keep cookies. */
export const fetchPhoto = async (url: string): Promise<string> => {
  const {data, headers} = await transport.get<Uint8Array>(url, {headers: {Accept: 'image/*'}});
  // Android takes only an image's type here, and the decoders tell the real format from the bytes.
  const type = /^image\/[\w.+-]+/.exec(String(headers['content-type']))?.[0] ?? 'image/jpeg';
  return `data:${type};base64,${toBase64(data)}`;
};
