import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';

/** A build holds its backend's address, so the port is fixed. */
export const BACKEND_URL = 'http://127.0.0.1:4818';

/** Answers for the recipe backend in the browser tests and the benchmark. */
export const serveBackend = async (
  handler: RequestListener,
): Promise<{close: () => Promise<void>}> => {
  const {hostname, port} = new URL(BACKEND_URL);
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    handler(request, response);
  });
  await once(server.listen(Number(port), hostname), 'listening');
  return {
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
