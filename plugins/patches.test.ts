import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';

const patches = readdirSync('patches').map((file) => {
  const parts = file.slice(0, -'.patch'.length).split('+');
  return [file, parts.slice(0, -1).join('/'), parts.at(-1)];
});

const run = (script: string, ...args: string[]) =>
  execFileSync(process.execPath, [script, ...args], {encoding: 'utf8', stdio: 'pipe'});

beforeAll(() => void run('scripts/install.mjs'));

test.each(patches)('%s is for the installed version, and is applied', (file, name, version) => {
  expect(JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).version).toBe(
    version,
  );
  const diffs = readFileSync(`patches/${file}`, 'utf8')
    .split(/^\+\+\+ b\//m)
    .slice(1);
  expect(diffs).not.toEqual([]);
  for (const diff of diffs) {
    const [path, ...hunks] = diff.split(/^diff --git/m)[0].split(/^@@.*\n/m);
    const source = readFileSync(path.trim(), 'utf8');
    for (const hunk of hunks) expect(source).toContain(hunk.replace(/^(-.*\n|[ +])/gm, ''));
  }
});

test('Gradle builds each patched Android module from source, in place of its precompiled copy', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const {configuration} = JSON.parse(
    run(autolinking, 'resolve', '--platform', 'android', '--json'),
  );
  const native = patches.filter(([file]) => readFileSync(`patches/${file}`).includes('/android/'));
  expect(configuration.buildFromSource).toEqual(native.map(([, name]) => name));
});
