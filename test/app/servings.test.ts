import {screen} from '@testing-library/react-native';

import {backend, record} from '../phone/backend';
import {speech} from '../phone/speech';
import * as user from './user';

test('below the smallest batch the page says why, and one tap goes back', async () => {
  await user.launch('recipe/roast-chicken-with-potatoes');
  expect(screen.queryByText(/will not work/)).toBeNull();
  await user.press('Fewer servings');
  expect(
    screen.getByText(/fewer than 4 servings: its main ingredient is cooked whole/),
  ).toBeVisible();

  await user.press('Make 4 servings');
  expect(screen.getByText('4 servings')).toBeVisible();
  expect(screen.queryByText(/will not work/)).toBeNull();
});

test('that the food needs several pans is shown and spoken', async () => {
  await user.launch('recipe/shakshuka?servings=12');
  await user.press('Start cooking');
  await user.press('Read aloud');

  const warning = /You will need \d pans of this size/;
  expect(screen.getByText(warning)).toBeVisible();
  expect(speech.saying()).toEqual([expect.stringMatching(warning)]);
});

test('a recipe for 24 says that it opens at 12', async () => {
  backend.replies.dinner = [record('crowd', {servings: 24})];
  await user.launch();
  await user.kill();
  await user.launch('recipe/online-crowd');

  expect(screen.getByText(/written for 24 servings.* scaled down to 12/)).toBeVisible();
  expect(screen.getByTestId('ingredient-line')).toHaveTextContent('1 cup beans');
});
