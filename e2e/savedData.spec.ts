import {MAX_DISHES} from '../src/domain/cooking/cook';
import {seededRandom} from '../src/domain/spin/random';
import {App} from './support/app';
import {AWKWARD_TEXT} from './support/awkwardText';
import {catalog} from './support/catalog';
import {expect, test} from './support/test';

const ROUNDS = 50;

/**
 * `begin` asks for a save and does not wait for it, `confirmation` is how the screen says that it
 * is done, and `expectKept` looks for it later.
 */
const SAVES = {
  note: {
    begin: (app, {title}) => app.field('Notes').fill(`About ${title.en}`),
    confirmation: 'Saved',
    expectKept: async (app, {id, title}) => {
      await app.openRecipe(id);
      await expect(app.field('Notes')).toHaveValue(`About ${title.en}`);
    },
  },
  favorite: {
    begin: (app) => app.button('Add to favorites').click(),
    confirmation: 'Remove from favorites',
    expectKept: async (app, {title}) => {
      await app.choose('Favorites');
      await expect(app.text(title.en)).toHaveCount(1);
    },
  },
  meal: {
    begin: async (app) => {
      await app.button('Start cooking').click();
      await expect(app.part('step-text')).toBeVisible();
      await app
        .role('tab', /^Step \d+$/)
        .last()
        .click();
      await app.button('Finish').click();
    },
    confirmation: "It's in My Meals",
    expectKept: async (app, {title}) => {
      await app.choose('All');
      await expect(app.text(title.en)).toHaveCount(1);
    },
  },
};

/** Leaves the page after a delay, with no regard for writes. Says whether it showed `words` then. */
const interrupt = async (page, {delayMs, words, nextPath}) => {
  await Promise.all([
    page.waitForURL(nextPath),
    page.evaluate(
      (round) =>
        void setTimeout(() => {
          addEventListener('pagehide', () => {
            sessionStorage.confirmed = document.body.innerHTML.includes(round.words);
          });
          location.assign(round.nextPath);
        }, round.delayMs),
      {delayMs, words, nextPath},
    ),
  ]);
  return page.evaluate(() => sessionStorage.confirmed === 'true');
};

/** A Finish that was cut short leaves its dish under way, and only so many can be. */
const discardDishes = async (app) => {
  const path = app.page.url();
  await app.open();
  await expect(app.part('suggestion')).toHaveCount(3);
  await app.databaseIdle();
  const discard = app.button(/^Discard/);
  for (let left = await discard.count(); left > 0; left--) {
    await discard.first().click();
    await expect(discard).toHaveCount(left - 1);
  }
  await app.reload(path);
};

test(`nothing confirmed is lost in ${ROUNDS} reloads at random moments`, async ({app, page}) => {
  test.setTimeout(300_000);
  // Tall enough for My Meals to draw every row.
  await page.setViewportSize({width: 390, height: 2400});
  const random = seededRandom('reloads');
  const kinds = Object.values(SAVES);
  const confirmed = new Map(kinds.map((kind) => [kind, []]));

  await app.openRecipe(catalog[0].id);
  for (let round = 0; round < ROUNDS; round++) {
    const kind = kinds[round % kinds.length];
    await kind.begin(app, catalog[round]);
    // The first of each kind is left to finish, and most of the others are cut short.
    if (round < kinds.length) await app.databaseIdle();
    const moment = {
      delayMs: random() ** 3 * 200,
      words: kind.confirmation,
      nextPath: `/recipe/${catalog[round + 1].id}`,
    };
    if (await interrupt(page, moment)) confirmed.get(kind).push(catalog[round]);
    if ((round + 1) % (kinds.length * MAX_DISHES) === 0) await discardDishes(app);
  }

  for (const [kind, recipes] of confirmed) {
    expect(recipes.length).toBeGreaterThan(0);
    await app.open('/meals');
    for (const recipe of recipes) await kind.expectKept(app, recipe);
  }
});

test('a second tab explains itself, and Retry opens it once the first is closed', async ({app}) => {
  await app.openRecipe('tomato-soup');
  await app.writeNote('From the first tab');
  const second = new App(await app.page.context().newPage());
  await second.open('/recipe/tomato-soup');
  await expect(second.text(/Forkspin works in one tab at a time/)).toBeVisible();
  await Promise.all([second.page.waitForEvent('load'), second.button('Retry').click()]);
  await expect(second.text('Your data could not be opened')).toBeVisible();

  await app.writeNote('Still the first tab');
  await app.page.close();
  await second.button('Retry').click();
  await expect(second.field('Notes')).toHaveValue('Still the first tab');
});

test('quotes, emoji, SQL and HTML stay text in a note', async ({app}) => {
  const note = `${AWKWARD_TEXT}\n\n<img src="x" onerror="throw 1"> \\ %s ?1 👩‍🍳`;
  await app.openRecipe('tomato-soup');
  await app.writeNote(note);
  await app.reload();
  await expect(app.field('Notes')).toHaveValue(note);
});

test("quotes, emoji, SQL and HTML stay text in a timer's label", async ({app}) => {
  await app.open();
  await app.openTimers();
  await app.addTimers([AWKWARD_TEXT]);
  await app.reload();
  await app
    .timersButton()
    .and(app.page.getByRole('button', {name: AWKWARD_TEXT}))
    .click();
  await expect(app.text(AWKWARD_TEXT)).toBeVisible();
  await expect(app.button(`Pause, ${AWKWARD_TEXT}`)).toBeVisible();
});

test('a note stops at 2,000 characters, and says so', async ({app}) => {
  await app.openRecipe('tomato-soup');
  await app.writeNote('a'.repeat(1999));
  await app.field('Notes').pressSequentially('bc');
  await expect(app.text('2000 / 2000')).toBeVisible();
  await expect(app.role('alert')).toHaveText('A note holds 2000 characters at most.');
  await app.reload();
  await expect(app.field('Notes')).toHaveValue(`${'a'.repeat(1999)}b`);
});
