import {expect, test} from './support/test';

test('meals are listed newest first, also after a reload', async ({app}) => {
  await app.logMeal('tomato-soup', 5);
  await app.openRecipe('buttermilk-pancakes');
  await app.button('More servings').click();
  await app.logMeal();
  await app.reload('/meals');
  await expect(app.part('meal-entry')).toHaveText([
    /^Buttermilk pancakes.*5\sservings[^★☆]*$/,
    /^Tomato soup.*4\sservings\s★★★★★/,
  ]);
});

test('a recipe opens from My Meals, and Back returns there', async ({app, page}) => {
  await app.logMeal('tomato-soup');
  await app.goTo('meals');
  for (const goBack of [() => app.button('Go back').click(), () => page.goBack()]) {
    await app.button(/^Tomato soup/).click();
    await expect(app.heading('Tomato soup')).toBeVisible();
    await goBack();
    await expect(app.heading('My Meals')).toBeVisible();
    await expect(app.part('meal-entry')).toHaveCount(1);
  }
});

test('Favorites follows the hearts that are changed while it is out of view', async ({app}) => {
  for (const id of ['tomato-soup', 'shakshuka', 'buttermilk-pancakes']) {
    await app.openRecipe(id);
    await app.addFavorite();
  }
  await app.reload('/meals');
  await app.choose('Favorites');
  for (const left of [[/^Shakshuka/, /^Tomato soup/], [/^Tomato soup/], []]) {
    await app.part('meal-entry').first().getByRole('button').click();
    await app.button('Remove from favorites').click();
    await expect(app.button('Add to favorites')).toBeVisible();
    await app.button('Go back').click();
    await expect(app.heading('My Meals')).toBeVisible();
    await expect(app.part('meal-entry')).toHaveText(left);
  }
});

test('with no share sheet, the ingredients are copied', async ({app, page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.openRecipe('buttermilk-pancakes');
  await app.button('Share the ingredients').click();
  await expect(app.text('The ingredients have been copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Buttermilk pancakes\n4 servings\n\n- 2 cups flour/,
  );
});
