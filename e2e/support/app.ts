import {expect, type Page} from '@playwright/test';
import {createInstance} from 'i18next';

import {mapLanguages} from '../../src/domain/language';
import {textsIn} from '../../src/i18n/texts';

export const WORDS = mapLanguages(textsIn);

const TABS = {
  home: 'home.tab',
  meals: 'meals.title',
  vibe: 'taste.title',
  settings: 'settings.title',
};

/** What a person can see and do in one browser tab, in the language of their device. */
export class App {
  readonly page: Page;
  readonly t;

  constructor(page: Page, language = 'en') {
    this.page = page;
    const i18n = createInstance();
    void i18n.init({
      lng: language,
      resources: {[language]: {translation: WORDS[language]}},
      initAsync: false,
      interpolation: {escapeValue: false},
    });
    this.t = i18n.t;
  }

  role = (role, name?) => this.page.getByRole(role, {name, exact: true});
  button = (name) => this.role('button', name);
  heading = (name) => this.role('heading', name);
  field = (name) => this.role('textbox', name);
  dialog = (name?) => this.role('dialog', name);

  /** By the start of its name, which may go on with a count or "Now". */
  radio = (name) => this.role('radio', new RegExp(`^${name}(,|$)`));

  // The screens beneath the one in front stay in the page, hidden.
  text = (text) => this.page.getByText(text, {exact: true}).filter({visible: true});
  part = (testId) => this.page.getByTestId(testId).filter({visible: true});

  press = (key, values?) => this.button(this.t(key, values)).click();
  goTo = (tab) => this.role('tab', this.t(TABS[tab])).click();

  async open(path = '/') {
    await this.page.goto(path);
    await expect(this.role('main')).toBeVisible();
  }

  /** Lets the writes under way finish, as the time that a hand takes would. */
  async databaseIdle() {
    await expect.poll(() => this.page.evaluate(() => globalThis.unansweredQueries ?? 0)).toBe(0);
  }

  async reload(path = this.page.url()) {
    await this.databaseIdle();
    await this.open(path);
  }

  async choose(name) {
    await this.radio(name).click();
    await expect(this.radio(name)).toBeChecked();
  }

  async pick({meal, vibe = '', effort = ''}) {
    await this.choose(this.t(`mealType.${meal}`));
    if (vibe) await this.choose(this.t(`vibe.${vibe}`));
    if (effort) await this.choose(this.t(`effort.${effort}`));
  }

  householdButton = () => this.role('button', new RegExp(`^${this.t('household.title')}`));
  timeLimitButton = () => this.role('button', new RegExp(`^${this.t('home.timeLimit')}`));

  async chooseDiet(diet) {
    await this.householdButton().click();
    await this.choose(this.t(`diet.${diet}`));
    await this.press('household.done');
    await expect(this.dialog()).toBeHidden();
  }

  /** Waits for the wheel to stop, and gives the title that it chose. */
  winner = () => this.part('wheel-result').innerText();

  async spin(picks?) {
    if (picks) await this.pick(picks);
    await this.press('home.spin');
    return this.winner();
  }

  /** Presses a button that spins the wheel anew, and gives the next winner. */
  async respin(key) {
    const shown = await this.part('wheel-result').elementHandle();
    await this.press(key);
    await shown?.waitForElementState('hidden');
    return this.winner();
  }

  sliceTitles = () =>
    this.part('wheel-slice').evaluateAll((slices) => slices.map((slice) => slice.ariaLabel));

  async openRecipe(id) {
    await this.reload(`/recipe/${id}`);
    await expect(this.button(this.t('recipe.startCooking'))).toBeVisible();
  }

  async startCooking(id?) {
    if (id) await this.openRecipe(id);
    await this.press('recipe.startCooking');
    await expect(this.part('step-text')).toBeVisible();
  }

  marker = (step) => this.role('tab', this.t('cook.step', {step}));

  /** Skips to the last step and presses Finish, which asks for a rating. */
  async finish() {
    await this.role('tab').last().click();
    await this.press('cook.finish');
    await expect(this.dialog(this.t('cook.rating.title'))).toBeVisible();
  }

  async rate(stars?) {
    await this.press(stars ? 'common.stars' : 'cook.rating.skip', {count: stars});
    await expect(this.button(this.t('home.spin'))).toBeVisible();
  }

  async logMeal(id, stars?) {
    await this.startCooking(id);
    await this.finish();
    await this.rate(stars);
  }

  async addFavorite() {
    await this.press('recipe.addFavorite');
    await expect(this.button(this.t('recipe.removeFavorite'))).toBeVisible();
  }

  async writeNote(text) {
    await this.field(this.t('note.label')).fill(text);
    await expect(this.text(this.t('note.saved'))).toBeVisible();
  }

  timersButton = () => this.role('button', new RegExp(`^${this.t('timers.title')}`));

  async openTimers() {
    await this.timersButton().click();
    await expect(this.heading(this.t('timers.title'))).toBeInViewport();
  }

  async closeTimers() {
    await this.press('common.close');
    await expect(this.dialog()).toBeHidden();
  }

  /** Fills in the open sheet's form, from any of label, hours, minutes and seconds. */
  async submitTimer(fields) {
    for (const [name, value] of Object.entries(fields))
      await this.field(this.t(`timers.form.${name}`)).fill(String(value));
    await this.press('timers.form.start');
  }

  async addTimers(labels, length = {minutes: 30}) {
    for (const label of labels) {
      await this.submitTimer({label, ...length});
      await expect(this.part('timer-row').filter({hasText: label})).toBeVisible();
    }
  }
}
