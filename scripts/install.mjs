// Plain JavaScript on Node's own modules, since it runs before anything is installed.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const {dependencies, devDependencies} = readJson('package.json');
const locked = readJson('package-lock.json').packages;

const isInstalled = (name) => {
  const folder = `node_modules/${name}`;
  const manifest = `${folder}/package.json`;
  return existsSync(manifest) && readJson(manifest).version === locked[folder]?.version;
};

// npm writes this file last, so an install that was cut short does not count.
const finished = existsSync('node_modules/.package-lock.json');

if (!finished || !Object.keys({...dependencies, ...devDependencies}).every(isInstalled)) {
  console.error('Installing dependencies…');
  const verb = existsSync('node_modules') ? 'install' : 'ci';
  // The report goes to stderr, as `inspect` keeps stdout for its JSON.
  const {status} = spawnSync(`npm ${verb} --include=dev --no-audit --no-fund --loglevel=error`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  process.exitCode = status ?? 1;
}
