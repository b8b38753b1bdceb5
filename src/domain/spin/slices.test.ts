import {expectSoundWheel} from '../../../test/dealFixtures';
import {someRecipes} from '../../../test/domainFixtures';
import {seededRandom} from './random';
import {arrangeSlices, drawSlice} from './slices';

test.each([
  [2, 6],
  [3, 6],
  [4, 8],
  [5, 6],
  [6, 6],
  [7, 7],
  [8, 8],
])('%i candidates make %i slices, none beside its twin', (count, sliceCount) => {
  const candidates = someRecipes(count, 'dish');
  const random = seededRandom('slices');
  for (let round = 0; round < 50; round++) {
    const slices = arrangeSlices(candidates, random);
    expect(slices).toHaveLength(sliceCount);
    expectSoundWheel({candidates, slices});
  }
});

test('any of 5 candidates may be the one that shows twice', () => {
  const random = seededRandom('twice');
  const doubled = Array.from({length: 100}, () =>
    arrangeSlices(someRecipes(5, 'dish'), random).find(
      (slice, index, slices) => slices.indexOf(slice) !== index,
    ),
  );
  expect(new Set(doubled.map(({id}) => id)).size).toBe(5);
});

test('Spin again reaches every slice but those of the last winner', () => {
  const three = someRecipes(3, 'dish');
  const random = seededRandom('again');
  const drawn = Array.from({length: 200}, () => drawSlice([...three, ...three], ['dish2'], random));
  expect([...new Set(drawn)].sort()).toEqual([0, 2, 3, 5]);
});

test('with both of two recipes to skip, the first is', () => {
  expect(drawSlice(someRecipes(2, 'dish'), ['dish1', 'dish2'], () => 0)).toBe(1);
});
