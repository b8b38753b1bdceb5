import {expect} from '@playwright/test';

/** Ticks foods and equipment in the household's sheet, by their names. */
export const ruleOut = async (app, names) => {
  await app.householdButton().click();
  for (const name of names) {
    await app.role('checkbox', name).click();
    await expect(app.role('checkbox', name)).toBeChecked();
  }
  await app.press('household.done');
  await expect(app.dialog()).toBeHidden();
};

export const limitTime = async (app, minutes) => {
  await app.timeLimitButton().click();
  await app.radio(app.t('length.minutes', {value: minutes})).click();
  await expect(app.dialog()).toBeHidden();
};

export const search = async (app, query) => {
  await app.press('search.title');
  await app.role('searchbox').fill(query);
};
