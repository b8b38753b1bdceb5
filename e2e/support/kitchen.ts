import {expect} from '@playwright/test';

export const countdown = (app, testId) => app.part(testId).getByRole('timer');

export const dishTab = (app, name) => app.part('cook-tab').filter({hasText: name});

/** From cook mode, by its own button and then the search. Stops on the recipe's page. */
export const findAnotherDish = async (app, title) => {
  await app.press('cook.addDish');
  await app.press('search.title');
  await app.role('searchbox').fill(title);
  await app.part('search-result').first().click();
  await expect(app.button(app.t('recipe.startCooking'))).toBeVisible();
};

export const fontSizeOf = (locator) =>
  locator.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));

export const bottomOf = async (locator) => {
  const {y, height} = await locator.boundingBox();
  return y + height;
};
