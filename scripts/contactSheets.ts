import {mkdirSync, writeFileSync} from 'node:fs';
import {basename, dirname, join, relative} from 'node:path';
import {parseArgs} from 'node:util';
import * as v from 'valibot';

import type {Problem} from './catalog/problems';
import {drawPicture} from './pictures/drawPicture';
import {COLOURS} from './pictures/kit/colours';
import {seededRandom, shuffled, times} from './pictures/kit/random';
import {
  type Dish,
  failOn,
  readLooseDishes,
  readRecipeDish,
  recipeFiles,
} from './pictures/readPictures';
import {PARTS} from './pictures/registry';
import {layerSchema, pictureSchema, PLACEMENTS, REGIONS} from './pictures/schema';
import {type Cell, writeSheet} from './pictures/sheet';

const PER_SHEET = 20;

const {values: flags, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    blind: {type: 'boolean'},
    kit: {type: 'boolean'},
    out: {type: 'string', default: '.expo/sheets'},
  },
});

const inGroups = <Item>(items: Item[], size: number): Item[][] =>
  times(Math.ceil(items.length / size), (i) => items.slice(i * size, (i + 1) * size));

const cellOf = ({id, title, picture}: Omit<Dish, 'file'>): Cell => ({
  label: title,
  svg: drawPicture(id, picture),
});

const save = async (
  name: string,
  cells: Cell[],
  columns?: number,
  large?: number,
): Promise<void> => {
  const file = join(flags.out, `${name}.png`);
  const bytes = await writeSheet(file, cells, columns, large);
  console.log(`${file}: ${cells.length} pictures, ${(bytes / 1000).toFixed(1)} kB each`);
};

const chosenDishes = (): Dish[] => {
  const problems: Problem[] = [];
  const dishes = (positionals.length > 0 ? positionals : ['content/recipes']).flatMap((wanted) => {
    const path = relative('.', wanted);
    const files = recipeFiles().filter(
      (file) => basename(file, '.yaml') === wanted || file === path || file.startsWith(`${path}/`),
    );
    if (files.length === 0) return readLooseDishes(wanted, problems);
    return files.flatMap((file) => readRecipeDish(file, problems));
  });
  failOn(problems);
  return dishes;
};

const writeTitled = async (): Promise<void> => {
  for (const [index, group] of inGroups(chosenDishes(), PER_SHEET).entries()) {
    await save(`sheet-${index + 1}`, group.map(cellOf));
  }
};

const writeBlind = async (): Promise<void> => {
  const dishes = chosenDishes();
  const random = seededRandom('blind');
  mkdirSync(join(flags.out, 'answers'), {recursive: true});
  for (const folder of new Set(dishes.map(({file}) => dirname(file)))) {
    const ofMeal = shuffled(
      random,
      dishes.filter(({file}) => dirname(file) === folder),
    );
    for (const [index, group] of inGroups(ofMeal, PER_SHEET).entries()) {
      const name = `blind-${basename(folder)}-${index + 1}`;
      const titles = group.map(({title}) => `${title}\n`);
      await save(
        name,
        group.map((dish, i) => cellOf({...dish, title: String(i + 1)})),
      );
      writeFileSync(join(flags.out, `${name}.txt`), shuffled(random, titles).join(''));
      writeFileSync(
        join(flags.out, 'answers', `${name}.txt`),
        titles.map((title, i) => `${i + 1} ${title}`).join(''),
      );
    }
  }
};

const writeKit = async (): Promise<void> => {
  const parts = [...PARTS].filter(
    ([name, {file}]) =>
      positionals.length === 0 ||
      positionals.includes(name) ||
      positionals.includes(basename(file, '.ts')),
  );
  const cells = parts.map(([name, part]) => {
    const isVessel = part.kind === 'vessel';
    const {x, y, rx, ry} = isVessel ? part.draw(part.colour).area : {x: 0, y: 0, rx: 0, ry: 0};
    const radius = part.kind === 'piece' ? part.radius : undefined;
    const detail = isVessel
      ? `at [${x}, ${y}] spread [${rx}, ${ry}]`
      : `${radius ?? ''} ${part.shows.join(' ')}`.trim();
    console.log(`${name}: ${part.kind} ${detail}`);
    const layer = isVessel
      ? {part: 'sauce'}
      : {part: name, size: radius ? Math.min(5, 66 / radius) : 1};
    const picture = v.parse(pictureSchema, {vessel: isVessel ? name : 'none', layers: [layer]});
    return cellOf({id: name, title: name, picture});
  });
  console.log(`options: ${Object.keys(layerSchema.entries).join(' ')}`);
  console.log(`place: ${PLACEMENTS.join(' ')}\nat: ${REGIONS.join(' ')}`);
  console.log(`colours: ${Object.keys(COLOURS).join(' ')}`);
  for (const [index, group] of inGroups(cells, 80).entries())
    await save(`kit-${index + 1}`, group, 10, 130);
};

mkdirSync(flags.out, {recursive: true});
void (flags.kit ? writeKit() : flags.blind ? writeBlind() : writeTitled());
