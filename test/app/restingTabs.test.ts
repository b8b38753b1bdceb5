import {fireEvent, screen} from '@testing-library/react-native';

import {disk} from '../phone/disk';
import {running} from '../phone/process';
import * as user from './user';

const anywhere = {includeHiddenElements: true};

test('a tab out of view is left alone by a change of language, and has it once opened', async () => {
  await user.launch();
  await user.openTab('Settings');
  await user.press('Français', 'radio');
  expect(screen.getByRole('heading', {name: 'Réglages'})).toBeVisible();
  expect(screen.getByText('Breakfast', anywhere)).toBeOnTheScreen();

  await user.openTab('Accueil');
  expect(screen.queryByText('Breakfast', anywhere)).toBeNull();
  expect(screen.getByRole('radio', {name: 'Petit-déjeuner'})).toBeVisible();
});

test('a tab under another screen follows the store again once it is uncovered', async () => {
  await user.cook('tomato-soup', 2);
  expect(screen.queryByLabelText('Discard', anywhere)).toBeNull();
  await user.pressBackButton();
  await user.pressBackButton();
  expect(screen.getByText('Resume cooking')).toBeVisible();

  await user.press('Discard');
  expect(screen.queryByText('Resume cooking', anywhere)).toBeNull();
});

test('a swipe back shows Home as it now is, before the finger has let go', async () => {
  await user.cook('tomato-soup', 2);
  await user.pressBackButton();
  expect(screen.queryByLabelText('Discard', anywhere)).toBeNull();

  await user.happen(() => fireEvent(screen.getByText('Forkspin', anywhere), 'willAppear'));
  expect(screen.getByLabelText('Discard', anywhere)).toBeOnTheScreen();
});

test('only the badge in view counts, and the others are right when they return', async () => {
  await user.launch();
  await user.openTimers();
  await user.addTimer('Rice', {Minutes: 10});
  await user.press('Close');
  await user.openTab('Settings');
  await user.wait(5000);
  const times = () => screen.getAllByRole('timer', anywhere).map(user.textOf);
  expect(times()).toEqual(['10:00', '9:55']);

  await user.openTab('Home');
  expect(times()).toEqual(['9:55', '9:55']);
});

test('a recipe opens with its favorite before the meals have been read', async () => {
  await user.launch('recipe/tomato-soup');
  await user.press('Add to favorites');
  await user.kill();

  disk.latencyMs = 100;
  await user.launch('recipe/tomato-soup');
  while (!screen.queryByText('Start cooking')) await user.wait(50);

  expect(running.store.getState().app.stage).toBe('recipePage');
  expect(user.button('Remove from favorites')).toBeVisible();
});
