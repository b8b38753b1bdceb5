import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';

const patches = readdirSync('patches').map((file) => [file, ...file.slice(0, -6).split('+')]);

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

test('Gradle builds each patched module from source, in place of its precompiled copy', () => {
  const autolinking = require.resolve('expo/bin/autolinking');
  const {configuration} = JSON.parse(
    run(autolinking, 'resolve', '--platform', 'android', '--json'),
  );
  expect(configuration.buildFromSource).toEqual(patches.map(([, name]) => name));
});
