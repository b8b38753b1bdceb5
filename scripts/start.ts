import {createServer} from 'node:net';
import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';

import {runExpo} from './expoCli';

const FIRST_PORT = 8081;

/** Expo would ask which port to take, and with no terminal to ask in it would give up. */
const freePort = (port: number): Promise<number> =>
  new Promise((resolve, reject) => {
    const probe = createServer();
    probe.once('error', (error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? resolve(freePort(port + 1)) : reject(error),
    );
    probe.listen(port, () => probe.close(() => resolve(port)));
  });

/** In a terminal Expo prints these itself, with a QR code. */
const printAddresses = (port: string): void => {
  console.log(`In a browser: http://localhost:${port}`);
  for (const network of Object.values(networkInterfaces()).flat()) {
    if (network?.family === 'IPv4' && !network.internal) {
      console.log(`In Expo Go:   exp://${network.address}:${port}`);
    }
  }
};

const start = async (args: string[]): Promise<void> => {
  const {values} = parseArgs({args, strict: false, options: {port: {type: 'string', short: 'p'}}});
  const port = String(values.port ?? (await freePort(FIRST_PORT)));
  if (!process.stdout.isTTY) printAddresses(port);
  await runExpo(['start', ...args, ...(values.port ? [] : ['--port', port])]);
};

void start(process.argv.slice(2));
