import {catalog} from '../support/catalog';
import {expect, test} from '../support/test';
import {addSlices} from './addSlices';
import {contrastFaults} from './contrastFaults';
import {axeFaults, smallTargets} from './controlFaults';
import {englishLeft} from './englishLeft';
import {doubleText} from './largeText';
import {layoutFaults} from './layoutFaults';
import {settle} from './settle';
import {tour} from './tour';

const SMALL_PHONE = {width: 320, height: 568};
const LOCALES = {English: 'en-US', French: 'fr-FR', Spanish: 'es-ES'};

const atTwiceTheSize = {prepare: doubleText, checks: [layoutFaults]};

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.describe.configure({timeout: 300_000});

test('every screen passes axe, with 44 px targets, 4.5:1 contrast and room for doubled text', ({
  app,
}) =>
  tour(app, {
    plain: {prepare: settle, checks: [axeFaults, smallTargets, contrastFaults, layoutFaults]},
    doubled: atTwiceTheSize,
  }));

test.describe('in the dark theme', () => {
  test.use({colorScheme: 'dark'});

  test('every screen passes axe, with 4.5:1 contrast', ({app}) =>
    tour(app, {plain: {prepare: settle, checks: [axeFaults, contrastFaults]}}));
});

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}`, () => {
    const code = locale.slice(0, 2);
    test.use({locale});

    test('Home fits 390×844 without scrolling', async ({app}) => {
      await app.open();
      await app.pick({meal: 'dessert', vibe: 'adventurous', effort: 'project'});
      const controls = app.role('radio').or(app.part('suggestion')).or(app.role('button'));
      await expect(app.part('suggestion')).toHaveCount(3);
      for (const control of await controls.all())
        await expect(control).toBeInViewport({ratio: 0.99});
    });

    test.describe('at 320×568', () => {
      test.use({viewport: SMALL_PHONE});

      test('Spin is in reach, also at twice the text size', async ({app, page}) => {
        const spin = app.button(app.t('home.spin'));
        await app.open();
        await expect(spin).toBeInViewport({ratio: 1});
        await doubleText(page);
        await expect(spin).toBeInViewport({ratio: 1});
        await spin.click();
        await expect(app.part('wheel-result')).toBeVisible();
      });

      test('every name in the catalog fits its slice', async ({app, page}) => {
        await app.open();
        await app.spin({meal: 'dinner'});
        await addSlices(
          app,
          catalog.map(({shortTitle}) => shortTitle[code]),
        );
        expect(await layoutFaults(page)).toEqual([]);
      });

      if (language === 'English') return;

      test('every screen holds its text, also doubled, and none of it is English', ({app}) =>
        tour(app, {
          plain: {prepare: settle, checks: [layoutFaults, smallTargets, englishLeft(code)]},
          doubled: atTwiceTheSize,
        }));
    });
  });
}
