// Plain JavaScript on Node's own modules, since it runs before anything is installed.
import {spawnSync} from 'node:child_process';
import {copyFileSync, existsSync, readdirSync, readFileSync, renameSync} from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const {dependencies, devDependencies} = readJson('package.json');
const locked = readJson('package-lock.json').packages;

const isInstalled = (name) => {
  const folder = `node_modules/${name}`;
  const manifest = `${folder}/package.json`;
  return existsSync(manifest) && readJson(manifest).version === locked[folder]?.version;
};

/** The files in node_modules that lack a line which a patch adds. */
const unpatchedFiles = () =>
  readdirSync('patches')
    .flatMap((name) =>
      readFileSync(`patches/${name}`, 'utf8')
        .split(/^\+\+\+ b\//m)
        .slice(1),
    )
    .map((diff) => diff.split(/\r?\n/))
    .filter(([file, ...lines]) => {
      const source = readFileSync(file, 'utf8');
      return lines.some((line) => line.startsWith('+') && !source.includes(line.slice(1)));
    })
    .map(([file]) => file);

// The report goes to stderr, as `inspect` keeps stdout for its JSON.
const run = (command) => {
  const {status} = spawnSync(command, {shell: true, stdio: ['ignore', 2, 2]});
  if (status !== 0) process.exit(status ?? 1);
};

// npm writes this file last, so an install that was cut short does not count.
const finished = existsSync('node_modules/.package-lock.json');

if (!finished || !Object.keys({...dependencies, ...devDependencies}).every(isInstalled)) {
  console.error('Installing dependencies…');
  const verb = existsSync('node_modules') ? 'install' : 'ci';
  run(`npm ${verb} --include=dev --no-audit --no-fund --loglevel=error`);
}

// A patch can be newer than the install, and npm can be set to run no scripts.
const unpatched = unpatchedFiles();
for (const file of unpatched) {
  // The patch is written in place, and must not reach another checkout through a hard link.
  copyFileSync(file, `${file}.copy`);
  renameSync(`${file}.copy`, file);
}
if (unpatched.length > 0) run('npm run --silent postinstall');
