import {aMeal, DAY, HOUR, NOW} from '../../../test/domainFixtures';
import {mealLogged} from '../../redux/features/history/slice';
import {
  clockRead,
  effortToggled,
  mealTypePicked,
  picksSlice,
  vibeToggled,
} from '../../redux/features/picks/slice';
import {timeBandAt} from './timeBand';

const homeAfter = (wait) => clockRead(timeBandAt(NOW + wait));
const dessert = mealTypePicked('dessert');
const cozy = vibeToggled('cozy');
const easy = effortToggled('easy');

test.each([
  ['only the meal type is set', [], {mealType: 'dinner', vibe: null, effort: null}],
  ['a tap picks a vibe or an effort', [cozy, easy], {vibe: 'cozy', effort: 'easy'}],
  ['another vibe replaces the first', [cozy, vibeToggled('light')], {vibe: 'light'}],
  ['another effort replaces the first', [easy, effortToggled('medium')], {effort: 'medium'}],
  ['a second tap clears either', [cozy, easy, cozy, easy], {vibe: null, effort: null}],
  ['a second tap leaves the meal type', [dessert, dessert], {mealType: 'dessert'}],
  ['a chosen meal type stands within the band', [dessert, homeAfter(HOUR)], {mealType: 'dessert'}],
  ['the next band replaces it', [dessert, homeAfter(3 * HOUR)], {mealType: 'snack'}],
  ['so does the same hour next day', [dessert, homeAfter(DAY)], {mealType: 'dinner'}],
  ['so does a finished meal', [dessert, mealLogged(aMeal())], {mealType: 'dinner'}],
])('on Home at 19:00, %s', (_, actions, picks) => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  expect(actions.reduce(picksSlice.reducer, picksSlice.getInitialState())).toMatchObject(picks);
});
