import {spawn, type SpawnOptions} from 'node:child_process';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs a script with no shell, the same on every system. If it fails, this process fails too. */
export const runNode = (args: string[], options: SpawnOptions = {}): Promise<void> =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, args, {stdio: 'inherit', ...options});
    const passOn = (signal: NodeJS.Signals): void => void child.kill(signal);
    for (const signal of STOP_SIGNALS) process.on(signal, passOn);
    child.on('error', reject);
    child.on('exit', (code) => {
      if (code !== 0) process.exit(code ?? 1);
      for (const signal of STOP_SIGNALS) process.off(signal, passOn);
      resolve();
    });
  });
