import {spawnSync, type SpawnSyncReturns} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, {recursive: true}));

const inspect = (...args: string[]): SpawnSyncReturns<string> =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', ...args], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });

const fileOf = (content: string | Buffer): string => {
  const file = join(folder, 'records.json');
  writeFileSync(file, content);
  return file;
};

const SCONES = {
  id: 7,
  title: 'Scones',
  category: 'dessert',
  area: 'British',
  instructions: 'Bake the flour at 425°F for 10-12 minutes.',
  ingredients: [{name: 'flour', measure: '2 cups'}],
};

test('prints what was read beside what is shown, and what was skipped', () => {
  const file = fileOf(`\ufeff${JSON.stringify([SCONES, null])}`);
  const {stdout, stderr, status} = inspect(
    file,
    '--meal',
    'snack',
    '--units=metric',
    '--servings=2',
  );
  expect({stderr, status}).toEqual({stderr: '', status: 0});
  expect(JSON.parse(stdout)).toEqual({
    recipes: [
      {
        id: 'online-7',
        sourceId: '7',
        title: 'Scones',
        mealType: 'snack',
        mealTypes: ['snack'],
        minutes: {active: null, total: null},
        smallestServings: 1,
        contains: ['gluten'],
        needs: null,
        picture: expect.stringMatching(/^generated\/pictures\/meal-snack-\w+\.webp$/),
        cuisine: 'british',
        vibes: ['indulgent'],
        effort: 'easy',
        baseServings: 4,
        diets: ['pescatarian', 'vegetarian', 'vegan'],
        ingredients: [
          {
            name: 'flour',
            rawMeasure: '2 cups',
            qty: 2,
            qtyMax: null,
            unit: 'cup',
            scalable: true,
            line: '240 ml flour',
            hint: '≈ 125 g',
          },
        ],
        steps: [
          {
            text: 'Bake the flour at 220 °C for 10-12 minutes.',
            lines: ['240 ml flour (≈ 125 g)'],
            durationsSec: [720],
            temperatures: [{value: 425, scale: 'F'}],
          },
        ],
      },
    ],
    skipped: [{index: 1, reason: 'record is not an object'}],
  });
});

test("reads a file's steps in the language given", () => {
  const file = fileOf(JSON.stringify([{...SCONES, instructions: 'Hornea media hora.'}]));
  expect(JSON.parse(inspect(file, '--lang', 'es').stdout).recipes[0].steps[0].durationsSec).toEqual(
    [1800],
  );
});

test('accounts for every record of a file that the app would refuse, and says so', () => {
  const {stdout, stderr} = inspect(fileOf(JSON.stringify(Array(2001).fill(SCONES))));
  expect(JSON.parse(stdout).skipped).toHaveLength(2000);
  expect(stderr).toContain('The app would refuse it');
});

test('shows the catalog in the language given', () => {
  const {recipes} = JSON.parse(
    inspect('--catalog', '--lang=fr', '--units=metric', '--servings=2').stdout,
  );
  const pancakes = recipes.find(({id}: {id: string}) => id === 'buttermilk-pancakes');
  expect(pancakes.mealType).toBe('breakfast');
  expect(pancakes.ingredients[0].line).toBe('240 ml de farine');
});

test.each<[string, () => string[], string]>([
  ['a missing file', () => [join(folder, 'none.json')], 'no such file'],
  ['a file that is not JSON', () => [fileOf('<html>\n</html>')], 'not JSON'],
  ['a file that is not UTF-8', () => [fileOf(Buffer.from('["crème"]', 'latin1'))], 'utf-8'],
  ['a bad option', () => ['--catalog', '--units', 'stones'], 'not one of us, metric'],
  ['no file', () => [], 'Usage'],
])('fails on %s with a one-line cause', (_, args, cause) => {
  const {stdout, stderr, status} = inspect(...args());
  expect({stdout, status}).toEqual({stdout: '', status: 1});
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
});
