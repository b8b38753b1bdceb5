import {screen} from '@testing-library/react-native';

import {textsIn} from '../../src/i18n/texts';
import {backend, record} from '../phone/backend';
import {notifications} from '../phone/notifications';
import {MINUTE, SECOND, sleep} from '../phone/process';
import {sound} from '../phone/sound';
import {speech, voice} from '../phone/speech';
import {system} from '../phone/system';
import * as user from './user';

const LAST_STEP = {
  en: 'Ladle into warm bowls and scatter with the basil.',
  fr: 'Versez dans des bols chauds et parsemez de basilic.',
};
const startingWith = (words) => [expect.stringMatching(new RegExp(`^${words}`))];
const switchAutoRead = () => user.press('Auto-read', 'switch');

const readLastStepInFrench = async () => {
  system.locale = 'fr-FR';
  await user.cook('tomato-soup', 5);
  await user.press(textsIn('fr').cook.readAloud);
};

const turnOnAutoReadByDefault = async () => {
  await user.launch('settings');
  await user.press('Auto-read by default', 'switch');
  await user.kill();
};

test('acceptance 8: with the language set to French, the step is spoken in French', async () => {
  await user.launch('settings');
  await user.press('Français', 'radio');
  await user.kill();
  await user.cook('tomato-soup', 5);
  await user.press(textsIn('fr').cook.readAloud);

  expect(speech.requests).toEqual([{text: LAST_STEP.fr, language: 'fr', voice: 'french', rate: 1}]);
  expect(sound.mode).toEqual({playsInSilentMode: true, interruptionMode: 'duckOthers'});
  expect(screen.queryByText(textsIn('fr').cook.noVoice)).toBeNull();
});

test('the speaker button reads at the set rate, stops, and is ready again at the end', async () => {
  await user.launch('settings');
  await user.press('Slower');
  await user.kill();
  await user.cook('tomato-soup', 5);

  await user.press('Read aloud');
  expect(speech.requests).toEqual([
    {text: LAST_STEP.en, language: 'en', voice: 'english', rate: 0.9},
  ]);
  await user.press('Stop reading');
  expect(speech.saying()).toEqual([]);

  await user.press('Read aloud');
  await user.happen(speech.finish);
  expect(user.button('Read aloud')).toBeVisible();
});

describe('auto-read', () => {
  test('reads each page with its amounts, never two at once, and stops on leaving', async () => {
    await turnOnAutoReadByDefault();
    await user.cook('tomato-soup');
    expect(speech.saying()).toEqual(startingWith('Warm the olive oil'));

    await user.press('Next');
    expect(speech.saying()).toEqual(
      startingWith('Add the garlic.* You need: .*(2|two) tablespoons.* tomato paste'),
    );

    await user.press('Go back');
    expect(speech.saying()).toEqual([]);
    expect(speech.requests).toHaveLength(2);
  });

  test("gives way to a timer's announcement, and reads the next page after it", async () => {
    await user.cook('tomato-soup', 2);
    await user.tapChip();
    await switchAutoRead();
    await user.wait(MINUTE);
    expect(speech.saying()).toEqual(['Garlic: time is up.']);

    await user.press('Next');
    expect(speech.saying()).toEqual(['Garlic: time is up.']);
    await user.happen(speech.finish);
    expect(speech.saying()).toEqual(startingWith('Add the tomatoes'));
  });

  test('reads a step again once the alarm that cut it off is dismissed', async () => {
    await user.cook('tomato-soup', 2);
    await user.tapChip();
    await switchAutoRead();
    await user.wait(MINUTE);
    await user.happen(speech.finish);
    expect(speech.saying()).toEqual([]);

    await user.press(/^Dismiss/);
    expect(speech.saying()).toEqual(startingWith('Add the garlic'));
  });

  test("follows a notification to another recipe's step", async () => {
    await turnOnAutoReadByDefault();
    await user.cook('tomato-soup', 2);
    await user.tapChip();
    await user.relaunch('recipe/buttermilk-pancakes');
    await user.press('Start cooking');
    await user.leaveApp();
    await sleep(2 * MINUTE);

    await user.happen(() => notifications.tap('Garlic'));
    await user.returnToApp();
    expect(speech.saying()).toEqual(startingWith('Add the garlic'));
  });
});

describe('the voice', () => {
  test('with none for French, a notice shows and the English text is read', async () => {
    speech.voices = [voice('english', 'en-GB')];
    await readLastStepInFrench();

    expect(speech.requests).toEqual([
      {text: LAST_STEP.en, language: 'en', voice: 'english', rate: 1},
    ]);
    expect(screen.getByText(textsIn('fr').cook.noVoice)).toBeVisible();
  });

  test.each([
    ['is empty', []],
    ['never comes', new Promise(() => {})],
  ])('a list that %s does not block speech', async (_, voices) => {
    speech.voices = voices;
    await readLastStepInFrench();
    await user.wait(3 * SECOND);

    expect(speech.requests).toEqual([{text: LAST_STEP.fr, language: 'fr', rate: 1}]);
    expect(screen.queryByText(textsIn('fr').cook.noVoice)).toBeNull();
  });

  test('an engine that starts late does not read a step that has been left', async () => {
    Object.assign(speech, {starting: true, voices: new Promise(() => {})});
    await user.cook('tomato-soup');
    await user.press('Read aloud');
    await user.wait(3 * SECOND);
    await user.press('Go back');
    await user.happen(speech.finishStarting);

    expect(speech.requests).toHaveLength(1);
    expect(speech.saying()).toEqual([]);
  });

  test('an online recipe is read in English whatever the language of the app', async () => {
    system.locale = 'fr-FR';
    backend.replies.dinner = [record('beans')];
    await user.launch();
    await user.kill();
    await user.cook('online-beans');
    await user.press(textsIn('fr').cook.readAloud);

    expect(speech.requests).toEqual([
      {text: 'Rinse the beans.', language: 'en', voice: 'english', rate: 1},
    ]);
    expect(screen.queryByText(textsIn('fr').cook.noVoice)).toBeNull();
  });
});
