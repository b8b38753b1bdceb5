import {App} from '../support/app';
import {chooseBackup, SAMPLE_BACKUP} from '../support/backup';
import {localTime} from '../support/clock';
import {limitTime, search} from '../support/household';
import {expect, test} from '../support/test';
import {allowHolds, holdStill} from './holdStill';
import {restoreText} from './largeText';

const SOUP = 'tomato-soup';
const PANCAKES = 'buttermilk-pancakes';

// Typed by the user, so it is in none of the app's languages.
const TIMER_LABELS = Array.from({length: 9}, (_, index) => `Pentola ${index + 1}`);

const emptyTabs = async (app, stop) => {
  const {t} = app;
  await app.open();
  await stop('Home', app.part('suggestion').first());
  await app.goTo('meals');
  await stop('My Meals, empty', app.text(t('meals.empty.all')));
  await app.choose(t('meals.favorites'));
  await stop('Favorites, empty', app.text(t('meals.empty.favorites')));
  await app.goTo('vibe');
  await stop('My Vibe, empty', app.text(t('taste.empty')));
  await app.goTo('settings');
  await stop('Settings', app.heading(t('settings.language')));
  await app.press('licences.title');
  await stop('Licenses', app.text(t('licences.intro')));
  await app.press('common.goBack');
};

const household = async (app, stop) => {
  const {t} = app;
  await app.goTo('home');
  await app.householdButton().click();
  await stop('Household', app.text(t('household.noneHidden')));
  await app.press('household.morePeople');
  await app.choose(t('diet.pescatarian'));
  await app.role('checkbox', t('household.group.peanut')).click();
  await app.role('checkbox', t('equipment.blender')).click();
  await app.role('searchbox').fill('tomat');
  await stop('Household, finding an ingredient', app.role('checkbox', /^Tomat(o)?es$/));
  await app.role('checkbox', /^Tomat(o)?es$/).click();
  await app.press('household.done');
};

const wheel = async (app, stop) => {
  const {t} = app;
  await app.pick({meal: 'drink', vibe: 'adventurous', effort: 'project'});
  await app.page.context().setOffline(true);
  await app.spin();
  await stop('Wheel, relaxed and offline', app.text(t('wheel.savedRecipes')));
  await app.page.context().setOffline(false);
  await app.respin('wheel.notThisOne');
  await stop('Wheel, offering to hide a dish', app.button(t('wheel.hide')));
  await app.press('wheel.hide');
  await app.press('common.goBack');

  await app.timeLimitButton().click();
  await stop('Time limit', app.dialog(t('home.timeLimit')));
  await app.page.keyboard.press('Escape');
  await limitTime(app, 20);
  await stop('Home, everything picked', app.text(t('vibeMeaning.adventurous')));
  await app.householdButton().click();
  await stop('Household, filled', app.dialog().getByText(t('household.restore'), {exact: true}));
  await app.press('household.done');
};

const searching = async (app, stop) => {
  const {t} = app;
  await search(app, '');
  await stop('Search', app.heading(t('search.winners')));
  await app.role('searchbox').fill('zzzz');
  await stop('Search, finding nothing', app.text(t('search.nothing')));
  await app.role('searchbox').fill('curry');
  await stop('Search, with results', app.button(t('search.spinThese')));
};

const recipes = async (app, stop) => {
  const {t} = app;
  await app.reload('/recipe/no-such-recipe');
  await stop('Recipe, not found', app.text(t('recipe.notFound')));
  await app.openRecipe(SOUP);
  await stop('Recipe, with a warning', app.text(t('recipe.unsuited')));
  await app.addFavorite();
  await app.writeNote('Basilico!');
  await app.press('recipe.moreServings');
  await stop('Recipe, with a favorite and a note', app.text(t('note.saved')));
};

const cooking = async (app, stop) => {
  const {t} = app;
  await app.startCooking();
  await stop('Cook mode', app.role('checkbox').first());
  await app.openTimers();
  await stop('Timers, empty', app.text(t('timers.none')));
  await app.press('timers.form.start');
  await stop('Timers, refusing an entry', app.text(t('timers.form.outOfRange')));
  await app.submitTimer({seconds: 1});
  await stop('Alarm, over the timers', app.part('alarm'));
  await app.closeTimers();
  await stop('Alarm, over cook mode', app.part('alarm'));
  await app.role('button', new RegExp(`^${t('timers.dismiss')}`)).click();

  await app.part('timer-chip').click();
  await app.role('checkbox').first().click();
  await stop('Cook mode, with a timer and a tick', app.role('timer'));
  await app.press('cook.bigView');
  await stop('Big view', app.button(t('cook.leaveBigView')));
  await app.press('cook.leaveBigView');
  await app.openTimers();
  await app.role('button', new RegExp(`^${t('timers.pause')},`)).click();
  await app.addTimers(TIMER_LABELS, {hours: 11});
  await stop('Timers, full', app.part('timer-row').last());
  await app.closeTimers();
  await app.role('tab').last().click();
  await stop('Cook mode, last step with ten timers', app.button(t('cook.finish')));
  await app.press('common.goBack');
  await stop('Recipe, under way', app.button(t('cook.resume')));
  await app.press('common.goBack');
  await stop('Home, with a cook to resume', app.button(new RegExp(`^${t('home.discard')}`)));
};

const secondDish = async (app, stop) => {
  const {t} = app;
  await app.startCooking(PANCAKES);
  await stop('Cook mode, with two dishes', app.part('cook-tab').last());
  await app.finish();
  await stop('Rating', app.dialog());
  await app.press('cook.rating.addNote');
  await stop('Rating, with a note', app.field(t('note.label')));
  await app.press('common.stars', {count: 1});
  await stop('Rating, offering to hide the dish', app.dialog(t('cook.rating.hide.title')));
  await app.press('cook.rating.hide.decline');
  // The soup comes next.
  await expect(app.part('cook-tab')).toHaveCount(0);
  await app.finish();
  await app.rate(5);
};

const filledTabs = async (app, stop) => {
  const {t} = app;
  await app.logMeal('vegetable-tagine-with-apricots');
  await app.goTo('meals');
  await stop('My Meals', app.part('meal-entry').nth(2));
  await app.button(t('meals.rate.button')).first().click();
  await stop('Rating a meal later', app.dialog(t('meals.rate.title')));
  await app.press('common.cancel');
  await app.button(t('meals.delete.button')).first().click();
  await stop('Delete dialog', app.dialog(t('meals.delete.title')));
  await app.press('common.cancel');
  await app.choose(t('meals.favorites'));
  await stop('Favorites', app.part('meal-entry'));
  await app.goTo('vibe');
  await stop('My Vibe', app.heading(t('taste.vibes')));
  await app.reload('/wheel?of=favorites');
  await stop('Wheel, where nothing fits', app.text(t('wheel.nothingFits')));
  await app.press('common.goBack');
};

const ownData = async (app, stop) => {
  const {t} = app;
  await app.goTo('settings');
  await chooseBackup(app, SAMPLE_BACKUP);
  await stop('Question before restoring', app.dialog(t('backup.question')));
  await app.press('common.cancel');
  await app.press('clearData.button');
  await stop('First question before clearing', app.dialog(t('clearData.first.title')));
  await app.press('clearData.first.confirm');
  await stop('Second question before clearing', app.dialog(t('clearData.second.title')));
  await app.press('clearData.second.confirm');
  await stop('Message bar', app.text(t('message.dataCleared')));
};

const secondTab = async (app, stop) => {
  const second = new App(await app.page.context().newPage());
  await second.open();
  await stop('Second tab', second.text(app.t('startFailure.otherTab')));
};

const LEGS = [
  emptyTabs,
  household,
  wheel,
  searching,
  recipes,
  cooking,
  secondDish,
  filledTabs,
  ownData,
  secondTab,
];

/**
 * Visits every screen, dialog and sheet, empty and filled, and inspects each in every one of the
 * `views`. A fault fails the test once, with a picture of the first place that shows it.
 */
export const tour = async (app, views) => {
  const known = new Set();
  const stop = async (name, landmark) => {
    const page = landmark.page();
    await expect(landmark, name).toBeVisible();
    const release = await holdStill(page);
    for (const [view, {prepare, checks}] of Object.entries(views)) {
      await prepare(page);
      const faults = new Set();
      for (const check of checks)
        for (const fault of await check(page)) if (!known.has(fault)) faults.add(fault);
      for (const fault of faults) known.add(fault);
      if (faults.size > 0)
        await page.screenshot({path: test.info().outputPath(`${name}, ${view}.png`)});
      expect.soft([...faults], `${name}, ${view}`).toEqual([]);
    }
    await restoreText(page);
    await release();
  };
  // The date decides Home's suggestions, and January is spelled differently in each language.
  await app.page.clock.setSystemTime(localTime('19:00'));
  await allowHolds(app.page.context());
  for (const leg of LEGS) await leg(app, stop);
};
