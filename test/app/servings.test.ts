import {screen} from '@testing-library/react-native';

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
