import {readSharedJson} from '../../test/sharedData';
import {layoutFaults} from '../access/layoutFaults';
import {expect} from '../support/test';
import {test} from './onlineTest';

const SAMPLE_EVERY = 130;

const most = (records, size) =>
  records.reduce((best, one) => (size(one) > size(best) ? one : best));

test.skip(!process.env.RECIPE_DATA_DIR, 'RECIPE_DATA_DIR is not set');
test.use({viewport: {width: 320, height: 568}});

test('a sample of published recipes is cooked to Finish', async ({app, page, fetchDinners}) => {
  test.setTimeout(240_000);
  const records = ['meals.json', 'drinks.json'].flatMap((file) => readSharedJson(file));
  const sample = new Set([
    most(records, ({instructions}) => instructions.length),
    most(records, ({instructions}) => instructions.split(/[\r\n]+/).length),
    most(records, ({ingredients}) => ingredients.length),
    most(records, ({title}) => title.length),
    ...records.filter((_, index) => index % SAMPLE_EVERY === 0),
  ]);
  await fetchDinners(records);

  for (const {id} of sample) {
    await app.startCooking(`online-${id}`);
    const count = await app.role('tab').count();
    for (let step = 1; step <= count; step++) {
      await expect(app.heading(`Step ${step} of ${count}`)).toBeVisible();
      await expect(app.part('step-text')).toHaveText(/\p{L}/u);
      await expect(app.role('main')).not.toContainText(/NaN|undefined|null/);
      expect.soft(await layoutFaults(page), `record ${id}, step ${step}`).toEqual([]);
      await app.button(step < count ? 'Next' : 'Finish').click();
    }
    await app.rate();
  }
  await app.goTo('vibe');
  await expect(app.role('list', 'Meal types')).toContainText(`${sample.size} meals`);
});
