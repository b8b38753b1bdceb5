import {aRecipe} from '../../../test/domainFixtures';
import {shortTitleOf} from '../online/shortTitle';
import {otherName, sliceName} from './sliceNames';

test('long titles that begin alike are named by where they part', () => {
  const slices = [
    'Slow-Roasted Mediterranean Lamb Shoulder',
    'Slow-Roasted Mediterranean Vegetables',
    'Slow-Roasted Worcestershire Beef',
    'Pancakes',
  ].map((title) => aRecipe(title, {shortTitle: shortTitleOf(title)}));
  expect(slices.map((recipe) => sliceName(recipe, [...slices, ...slices]))).toEqual([
    '…Lamb Shoulder',
    '…Vegetables',
    '…Worcestershire Beef',
    'Pancakes',
  ]);
});

test.each([
  ['Korean sweet rice punch', 'Sikhye', 'Sikhye'],
  ['Buttermilk pancakes', 'Pancakes', null],
])('the card of %s, whose slice says %s, adds %s', (title, shortTitle, added) => {
  expect(otherName(aRecipe('dish', {title, shortTitle}))).toBe(added);
});
