import {lexicon} from '../../dao/lexicon';
import {textsIn} from '../../i18n/texts';
import {foodFinder} from './foodFinder';

const find = (language, query) =>
  foodFinder(lexicon, language, (group) => textsIn(language).household.group[group])(query);

test.each([
  ['en', 'tomatoes', 'tomato'],
  ['en', 'aubergine', 'eggplant'],
  ['fr', 'celeri rave', 'celeriac'],
  ['es', 'berenjenas', 'eggplant'],
])('in %s, the ingredient "%s" is %s', (language, query, id) => {
  expect(find(language, query).ingredientIds[0]).toBe(id);
});

test('a food brings its group, which stands in for an ingredient of the same name', () => {
  expect(find('en', 'walnut').groups).toEqual(['tree-nut']);
  expect(find('en', 'eggs').groups).toEqual(['egg']);
  expect(find('en', 'eggs').ingredientIds).not.toContain('egg');
});
