import {App} from '../support/app';
import {localTime} from '../support/clock';
import {expect} from '../support/test';

const SOUP = 'tomato-soup';
const PANCAKES = 'buttermilk-pancakes';

// Typed by the user, so it is in none of the app's languages.
const TIMER_LABELS = Array.from({length: 9}, (_, index) => `Pentola ${index + 1}`);

const emptyTabs = async (app, stop) => {
  const {t} = app;
  await app.open();
  await stop('Home', app.part('suggestion').first());
  await app.press('diet.current', {diet: t('diet.anything')});
  await stop('Home, choosing a diet', app.radio(t('diet.vegan')));
  await app.radio(t('diet.pescatarian')).click();
  await app.pick({meal: 'drink', vibe: 'adventurous', effort: 'project'});
  await stop('Home, everything picked', app.text(t('vibeMeaning.adventurous')));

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

const wheel = async (app, stop) => {
  await app.goTo('home');
  await app.page.context().setOffline(true);
  await app.spin();
  await stop('Wheel, relaxed and offline', app.text(app.t('wheel.savedRecipes')));
  await app.page.context().setOffline(false);
};

const recipes = async (app, stop) => {
  const {t} = app;
  await app.reload('/recipe/no-such-recipe');
  await stop('Recipe, not found', app.text(t('recipe.notFound')));
  await app.openRecipe(SOUP);
  await stop('Recipe', app.field(t('note.label')));
  await app.addFavorite();
  await app.writeNote('Basilico!');
  await app.press('recipe.fewerServings');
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
  await stop('Alarm', app.part('alarm'));
  await app.role('button', new RegExp(`^${t('timers.dismiss')}`)).click();
  await app.closeTimers();

  await app.part('timer-chip').click();
  await app.role('checkbox').first().click();
  await stop('Cook mode, with a timer and a tick', app.text(t('timers.onlyWhileOpen')));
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
  await stop('Home, with a cook to resume', app.button(t('home.discard')));

  await app.openRecipe(PANCAKES);
  await app.press('recipe.startCooking');
  await stop('Replace dialog', app.dialog(t('recipe.replace.title')));
  await app.press('recipe.replace.confirm');
  await expect(app.part('step-text')).toBeVisible();
  await app.finish();
  await stop('Rating dialog', app.dialog());
  await app.rate(4);
};

const filledTabs = async (app, stop) => {
  const {t} = app;
  await app.logMeal(SOUP, 5);
  await app.logMeal('vegetable-tagine-with-apricots');
  await app.goTo('meals');
  await stop('My Meals', app.part('meal-entry').nth(2));
  await app.button(t('meals.delete.button')).first().click();
  await stop('Delete dialog', app.dialog(t('meals.delete.title')));
  await app.press('common.cancel');
  await app.choose(t('meals.favorites'));
  await stop('Favorites', app.part('meal-entry'));
  await app.goTo('vibe');
  await stop('My Vibe', app.heading(t('taste.vibes')));
};

const clearing = async (app, stop) => {
  await app.goTo('settings');
  await app.press('clearData.button');
  await stop('First question before clearing', app.dialog(app.t('clearData.first.title')));
  await app.press('clearData.first.confirm');
  await stop('Second question before clearing', app.dialog(app.t('clearData.second.title')));
  await app.press('clearData.second.confirm');
  await stop('Message bar', app.text(app.t('message.dataCleared')));
};

const secondTab = async (app, stop) => {
  const second = new App(await app.page.context().newPage());
  await second.open();
  await stop('Second tab', second.text(app.t('startFailure.otherTab')));
};

/**
 * Visits every screen, dialog and sheet, empty and filled. At each, `inspect(page)` gives a list
 * of faults; the result has each fault once, after the name of the first place that showed it.
 */
export const tour = async (app, inspect) => {
  const places = new Map();
  const stop = async (name, landmark) => {
    await expect(landmark, name).toBeVisible();
    for (const fault of await inspect(landmark.page()))
      if (!places.has(fault)) places.set(fault, name);
  };
  // The date decides Home's suggestions, and January is spelled differently in each language.
  await app.page.clock.setSystemTime(localTime('19:00'));
  for (const leg of [emptyTabs, wheel, recipes, cooking, filledTabs, clearing, secondTab])
    await leg(app, stop);
  return [...places].map(([fault, name]) => `${name}: ${fault}`);
};
