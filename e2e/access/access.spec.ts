import {expect, test} from '../support/test';
import {contrastFaults} from './contrastFaults';
import {axeFaults, smallTargets} from './controlFaults';
import {englishLeft} from './englishLeft';
import {doubleText} from './largeText';
import {layoutFaults} from './layoutFaults';
import {settle} from './settle';
import {tour} from './tour';

const SMALL_PHONE = {width: 320, height: 568};
const LOCALES = {English: 'en-US', French: 'fr-FR', Spanish: 'es-ES'};

const inspecting = (prepare, checks) => async (page) => {
  await prepare(page);
  const faults = [];
  for (const check of checks) faults.push(...(await check(page)));
  return faults;
};

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.describe.configure({timeout: 240_000});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({colorScheme});

    test('every screen passes axe, with 44 px targets and 4.5:1 contrast', async ({app}) => {
      const checks = [axeFaults, smallTargets, contrastFaults, layoutFaults];
      expect(await tour(app, inspecting(settle, checks))).toEqual([]);
    });
  });
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(`in ${language}`, () => {
    test.use({locale});

    test('Home fits 390×844 without scrolling', async ({app}) => {
      await app.open();
      await app.pick({meal: 'dessert', vibe: 'adventurous', effort: 'project'});
      const controls = app.role('radio').or(app.part('suggestion')).or(app.role('button'));
      await expect(app.part('suggestion')).toHaveCount(3);
      for (const control of await controls.all())
        await expect(control).toBeInViewport({ratio: 0.99});
    });

    test('every screen holds its text at twice the size', async ({app}) => {
      expect(await tour(app, inspecting(doubleText, [layoutFaults]))).toEqual([]);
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
        const faults = new Set();
        await app.open();
        for (const meal of Object.keys(app.t('mealType', {returnObjects: true}))) {
          await app.spin({meal});
          for (;;) {
            for (const fault of await layoutFaults(page)) faults.add(fault);
            if (await app.button(app.t('wheel.newWheel')).isHidden()) break;
            await app.respin('wheel.newWheel');
          }
          await app.press('common.goBack');
        }
        expect([...faults]).toEqual([]);
      });

      if (language === 'English') return;

      test('every screen holds its text, and none of it is English', async ({app}) => {
        const checks = [layoutFaults, smallTargets, englishLeft(locale.slice(0, 2))];
        expect(await tour(app, inspecting(settle, checks))).toEqual([]);
      });
    });
  });
}
