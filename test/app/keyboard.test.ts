import {fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, ScrollView, TextInput} from 'react-native';

import * as user from './user';

const FIELD_TOP = 900;
const UPRIGHT = Dimensions.get('window');

const keyboard = (event) =>
  user.happen(() => DeviceEventEmitter.emit(event, {endCoordinates: {screenY: 180, height: 210}}));

beforeEach(() => {
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({measureLayout: (_, report) => report(0, FIELD_TOP, 300, 56), blur() {}});
});

afterEach(async () => {
  await keyboard('keyboardDidHide');
  await user.happen(() => Dimensions.set({window: UPRIGHT}));
});

test("the sheet scrolls to a custom timer's field when the keyboard rises", async () => {
  await user.launch();
  await user.openTimers();
  await keyboard('keyboardDidShow');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: FIELD_TOP - 12});
});

test('in landscape the note gets all the room that the keyboard leaves', async () => {
  Dimensions.set({window: {...UPRIGHT, width: 844, height: 390}});
  await user.launch('recipe/tomato-soup');
  await keyboard('keyboardDidShow');
  const note = screen.getByPlaceholderText(/./);
  await user.happen(() =>
    fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), 'layout', {
      nativeEvent: {layout: {height: 90}},
    }),
  );

  expect(screen.queryByText('Start cooking')).toBeNull();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: FIELD_TOP - 12});
  expect(note).toHaveStyle({maxHeight: 78});
  await keyboard('keyboardDidHide');
  expect(screen.getByText('Start cooking')).toBeVisible();
});
