import {aRecipe, idsOf} from '../../../test/domainFixtures';
import {catalogSummaries} from '../../dao/catalogIndex';
import {lexicon} from '../../dao/lexicon';
import {mapLanguages} from '../language';
import {recipeFinder} from './recipeFinder';

const RECIPES = [
  aRecipe('stirFry', {title: 'Chicken stir-fry', ingredientIds: ['broccoli', 'peanuts']}),
  aRecipe('soup', {title: 'Green soup', ingredientIds: ['broccoli', 'leek', 'peas']}),
  aRecipe('brulee', {title: 'Crème brûlée', cuisine: 'french', ingredientIds: ['egg']}),
  aRecipe('stew', {title: 'Bœuf bourguignon', shortTitle: 'Beef stew', cuisine: 'french'}),
  aRecipe('borscht', {title: 'Borscht', cuisine: 'italian', ingredientIds: ['beet']}),
  aRecipe('tart', {title: 'Tart of strawberries and leeks'}),
];
const CUISINES = {french: 'France', italian: 'Italia'};
const find = mapLanguages((language) =>
  recipeFinder(RECIPES, {language, lexicon, cuisineName: (key) => CUISINES[key]}),
);

test.each([
  ['en', 'chicken broccoli', ['stirFry']],
  ['en', 'chicken with broc', ['stirFry']],
  ['en', 'CREME BRULEE', ['brulee']],
  ['en', 'boeuf', ['stew']],
  ['en', 'beef', ['stew']],
  ['en', 'leeks', ['tart', 'soup']],
  ['en', 'strawberry', ['tart']],
  ['en', 'pea', ['soup']],
  ['en', 'chiken', ['stirFry']],
  ['en', 'chikcen', ['stirFry']],
  ['en', 'chicken leek', []],
  ['en', ' (*[ ', []],
  ['en', 'constructor __proto__', []],
  ['fr', 'poireaux brocoli', ['soup']],
  ['fr', 'oeufs francais', ['brulee']],
  ['es', 'italiano', ['borscht']],
  ['es', 'huevos', ['brulee']],
])('in %s, "%s" finds %j', (language, query, ids) => {
  expect(idsOf(find[language](query))).toEqual(ids);
});

test.each(['en', 'fr', 'es'])(
  'in %s, every dish is among the first 3 for its title',
  (language) => {
    const catalog = catalogSummaries(language);
    const finder = recipeFinder(catalog, {language, lexicon, cuisineName: String});
    expect(idsOf(catalog.filter((one) => !finder(one.title).slice(0, 3).includes(one)))).toEqual(
      [],
    );
  },
);
