import {once} from 'node:events';
import {readFileSync, statSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {gzipSync} from 'node:zlib';
import sirv from 'sirv';

import {filesUnder} from './fingerprint';

const HOST = '127.0.0.1';
const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf|wasm)$/;
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

interface StaticServer {
  /** With no slash at the end. */
  url: string;
  close: () => Promise<void>;
}

/** Done ahead, so that no request waits for it. */
const gzipBeside = (file: string): void => {
  const packed = statSync(`${file}.gz`, {throwIfNoEntry: false});
  if (packed && packed.mtimeMs >= statSync(file).mtimeMs) return;
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
};

/** Serves a web build as a production host would. Port 0 takes any free one. */
export const serveDirectory = async (dir: string, port = 0): Promise<StaticServer> => {
  filesUnder(dir)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(gzipBeside);

  const server = createServer(
    sirv(dir, {
      gzip: true,
      etag: true,
      single: true,
      setHeaders: (response, path) => {
        const keep = CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('Cache-Control', keep);
      },
    }),
  );
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
