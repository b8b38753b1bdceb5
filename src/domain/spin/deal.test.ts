import {dealFrom} from '../../../test/dealFixtures';
import {idsOf, someRecipes} from '../../../test/domainFixtures';
import {dealAnew, dealLooser, dealWithout, hasFewMatches} from './deal';

/** For a cozy, easy dinner: exact matches, cozy ones that take longer, and easy ones of another vibe. */
const shelf = ({exact = 0, cozy = 0, other = 0, project = 0}) => [
  ...someRecipes(project, 'project', {effort: 'project'}),
  ...someRecipes(exact, 'exact'),
  ...someRecipes(cozy, 'cozy', {effort: 'medium'}),
  ...someRecipes(other, 'other', {vibes: ['fresh']}),
];

/** How many of each kind are on the wheel. */
const seated = ({candidates}) =>
  idsOf(candidates)
    .map((id) => id.replace(/\d+/, ''))
    .reduce((counts, kind) => ({...counts, [kind]: (counts[kind] ?? 0) + 1}), {});

const effort = (reason, matches) => ({filter: 'effort', reason, matches});
const vibe = (reason, matches) => ({filter: 'vibe', reason, matches});

describe('the first wheel', () => {
  test.each([
    ['holds 8 of many matches', {exact: 20, cozy: 20}, {}, {exact: 8}, []],
    ['relaxes nothing for 3 matches', {exact: 3, cozy: 20}, {}, {exact: 3}, []],
    [
      'drops effort for 2 matches, and keeps both',
      {exact: 2, cozy: 50, other: 20},
      {},
      {exact: 2, cozy: 6},
      [effort('few', 2)],
    ],
    [
      'keeps the vibe if dropping effort gives 3',
      {cozy: 3, other: 20},
      {},
      {cozy: 3},
      [effort('few', 0)],
    ],
    [
      'drops the vibe next, and keeps every closer match',
      {exact: 1, cozy: 1, other: 50},
      {},
      {exact: 1, cozy: 1, other: 6},
      [effort('few', 1), vibe('few', 2)],
    ],
    [
      'names no effort that was not picked',
      {cozy: 2, other: 20},
      {effort: null},
      {cozy: 2, other: 6},
      [vibe('few', 2)],
    ],
    [
      'names no vibe that was not picked',
      {other: 1, cozy: 20},
      {vibe: null},
      {other: 1, cozy: 7},
      [effort('few', 1)],
    ],
    [
      'takes any recipe without a vibe or an effort',
      {exact: 1, cozy: 1, other: 1},
      {vibe: null, effort: null},
      {exact: 1, cozy: 1, other: 1},
      [],
    ],
    [
      'gives Easy no Project while 3 others are left',
      {exact: 1, cozy: 2, project: 20},
      {},
      {exact: 1, cozy: 2},
      [effort('few', 1)],
    ],
    [
      'gives Easy a Project only to make up 3',
      {exact: 1, cozy: 1, project: 20},
      {},
      {exact: 1, cozy: 1, project: 1},
      [effort('few', 1)],
    ],
    [
      'takes the nearest effort first',
      {exact: 20, cozy: 7, project: 1},
      {effort: 'project'},
      {project: 1, cozy: 7},
      [effort('few', 1)],
    ],
  ])('%s', (_, stock, picks, wheel, relaxed) => {
    const deal = dealFrom(shelf(stock), {picks});
    expect(seated(deal)).toEqual(wheel);
    expect(deal.relaxed).toEqual(relaxed);
  });
});

test.each([
  [0, 0],
  [1, 1],
  [2, 6],
])('%i recipes make %i slices, and no other wheel', (exact, sliceCount) => {
  const deal = dealFrom(shelf({exact}));
  expect(deal.slices).toHaveLength(sliceCount);
  expect([dealWithout(deal, 'exact1'), dealAnew(deal), dealLooser(deal)]).toEqual([
    null,
    null,
    null,
  ]);
});

describe('a recipe cooked in the last 3 days', () => {
  const justCooked = ['exact1'];

  test('stays off the wheel if 3 others are left', () => {
    const {candidates} = dealFrom(shelf({exact: 4}), {justCooked});
    expect(idsOf(candidates).sort()).toEqual(['exact2', 'exact3', 'exact4']);
  });

  test('stays on it otherwise, and relaxes no filter', () => {
    const deal = dealFrom(shelf({exact: 3, cozy: 20}), {justCooked});
    expect(seated(deal)).toEqual({exact: 3});
    expect(deal.relaxed).toEqual([]);
  });

  test('is left out after relaxing, although it is a closer match', () => {
    const deal = dealFrom(shelf({exact: 2, cozy: 20}), {justCooked});
    expect(seated(deal)).toEqual({exact: 1, cozy: 7});
    expect(idsOf(deal.candidates)).toContain('exact2');
    expect(deal.relaxed).toEqual([effort('few', 2)]);
  });
});

describe('Not this one', () => {
  test('replaces that recipe with another match, and keeps the rest', () => {
    const first = dealFrom(shelf({exact: 20}));
    const [unwanted, ...rest] = idsOf(first.candidates);
    const ids = idsOf(dealWithout(first, unwanted).slices);
    expect(ids).toHaveLength(8);
    expect(ids).toEqual(expect.arrayContaining(rest));
    expect(ids).not.toContain(unwanted);
  });

  test('removes both slices of a recipe that shows twice', () => {
    const {slices, relaxed} = dealWithout(dealFrom(shelf({exact: 4, cozy: 20})), 'exact4');
    expect(idsOf(slices).sort().join()).toBe('exact1,exact1,exact2,exact2,exact3,exact3');
    expect(relaxed).toEqual([]);
  });

  test('relaxes a filter, with its notice, rather than leave 2 recipes', () => {
    const deal = dealWithout(dealFrom(shelf({exact: 3, cozy: 20})), 'exact1');
    expect(seated(deal)).toEqual({exact: 2, cozy: 6});
    expect(deal.relaxed).toEqual([effort('few', 2)]);
  });

  test("relaxes a filter rather than bring back yesterday's meal", () => {
    const first = dealFrom(shelf({exact: 4, cozy: 20}), {justCooked: ['exact1']});
    const deal = dealWithout(first, 'exact2');
    expect(idsOf(deal.candidates)).not.toContain('exact1');
    expect(deal.relaxed).toEqual([effort('few', 2)]);
  });

  test('is not offered on the last 3 recipes', () => {
    expect(dealWithout(dealFrom(shelf({exact: 3})), 'exact1')).toBeNull();
  });
});

describe('New wheel', () => {
  test.each([
    [16, 8],
    [10, 2],
  ])('of %i matches shows %i new ones on a full wheel', (exact, newCount) => {
    const first = dealFrom(shelf({exact, cozy: 20}));
    const second = dealAnew(first);
    expect(seated(second)).toEqual({exact: 8});
    expect(second.candidates.filter((r) => !first.candidates.includes(r))).toHaveLength(newCount);
  });

  test('relaxes a filter, with its notice, once every match has been shown', () => {
    const deal = dealAnew(dealFrom(shelf({exact: 5, cozy: 20})));
    expect(seated(deal)).toEqual({cozy: 8});
    expect(deal.relaxed).toEqual([effort('seen', 5)]);
  });

  test('relaxes both filters if dropping effort brings nothing new', () => {
    const deal = dealAnew(dealFrom(shelf({exact: 5, other: 20})));
    expect(deal.relaxed).toEqual([effort('seen', 5), vibe('seen', 5)]);
  });

  test('keeps the one or two recipes that match every pick', () => {
    expect(seated(dealAnew(dealFrom(shelf({exact: 2, cozy: 50}))))).toEqual({exact: 2, cozy: 6});
  });

  test('is not offered once every recipe has been shown', () => {
    expect(dealAnew(dealFrom(shelf({exact: 8})))).toBeNull();
  });
});

describe('Loosen filters', () => {
  test.each([
    [0, true],
    [2, true],
    [3, false],
  ])('with %i recipes that match every pick, is shown: %s', (exact, isShown) => {
    expect(hasFewMatches(dealFrom(shelf({exact, cozy: 20})))).toBe(isShown);
  });

  test('drops the next filter in force, and keeps the closer matches', () => {
    const deal = dealLooser(dealFrom(shelf({exact: 1, cozy: 4, other: 50})));
    expect(seated(deal)).toEqual({exact: 1, cozy: 4, other: 3});
    expect(deal.relaxed).toEqual([effort('few', 1), vibe('asked', 5)]);
  });

  test('makes room for new recipes when the closer matches would fill the wheel', () => {
    const deal = dealLooser(dealFrom(shelf({exact: 1, cozy: 7, other: 50})));
    expect(seated(deal)).toEqual({exact: 1, other: 7});
  });

  test('deals nothing with no filter left', () => {
    expect(dealLooser(dealFrom(shelf({exact: 1, other: 20})))).toBeNull();
  });
});
