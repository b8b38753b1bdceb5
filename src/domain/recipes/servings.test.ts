import {openingServings} from './servings';

const smallest = {servings: 4, because: 'whole'};

test.each([
  ['its own without a household', {}, {people: null}, 6],
  ["the household's number", {}, {people: 2}, 2],
  ['no less than the smallest batch', {smallest}, {people: 2}, 4],
  ['more than the smallest batch', {smallest}, {people: 5}, 5],
  ['as written for a tin', {pan: {kind: 'tin', cm: [23]}}, {people: 9}, 6],
  ["the household's number for a skillet", {pan: {kind: 'skillet', cm: [30]}}, {people: 2}, 2],
  ['the logged number', {smallest}, {people: 5, logged: 3}, 3],
  ['12 at most', {baseServings: 24}, {people: null}, 12],
])('a recipe opens at %s', (_, recipe, wishes, servings) => {
  expect(openingServings({baseServings: 6, ...recipe}, wishes)).toBe(servings);
});
