import {execFileSync} from 'node:child_process';

import {timeBandAt} from './timeBand';

const bandAt = (localTime) => timeBandAt(new Date(localTime).getTime());

test.each([
  ['00:00:00', 'snack'],
  ['04:59:59.999', 'snack'],
  ['05:00:00', 'breakfast'],
  ['08:30:00', 'breakfast'],
  ['10:59:59.999', 'breakfast'],
  ['11:00:00', 'lunch'],
  ['15:59:59.999', 'lunch'],
  ['16:00:00', 'dinner'],
  ['21:59:59.999', 'dinner'],
  ['22:00:00', 'snack'],
  ['23:59:59.999', 'snack'],
])('at %s it is time for %s', (time, mealType) => {
  expect(bandAt(`2027-01-06T${time}`).mealType).toBe(mealType);
});

test('in the minutes of a day, the band changes at 05:00, 11:00, 16:00 and 22:00 only', () => {
  const keyAt = (minute) => timeBandAt(new Date(2027, 0, 6, 0, minute).getTime()).key;
  const changes = [...Array(24 * 60).keys()].filter((at) => keyAt(at) !== keyAt(at - 1));
  expect(changes.map((minute) => minute / 60)).toEqual([5, 11, 16, 22]);
});

test('a night is one band, also across the new year', () => {
  expect(bandAt('2027-01-01T04:59').key).toBe(bandAt('2026-12-31T22:00').key);
});

test.each([
  ['two dinners', '2027-01-06T19:00', '2027-01-07T19:00'],
  ['the two nights of one date', '2027-01-06T02:00', '2027-01-06T23:00'],
])('%s are different bands', (_, first, second) => {
  expect(bandAt(first).key).not.toBe(bandAt(second).key);
});

test('the band follows the local clock when the time zone changes', () => {
  const cases = [
    ['Europe/Paris', '2027-01-06T07:30Z', '2027-01-06 breakfast'],
    ['America/New_York', '2027-01-06T07:30Z', '2027-01-05 snack'],
    ['Asia/Tokyo', '2027-01-06T07:30Z', '2027-01-06 dinner'],
    ['Asia/Kathmandu', '2027-01-06T05:14Z', '2027-01-06 breakfast'],
    ['Asia/Kathmandu', '2027-01-06T05:15Z', '2027-01-06 lunch'],
    // The nights on which the clocks go forward and back.
    ['Europe/Paris', '2027-03-28T02:59Z', '2027-03-27 snack'],
    ['Europe/Paris', '2027-03-28T03:00Z', '2027-03-28 breakfast'],
    ['Europe/Paris', '2027-10-31T03:59Z', '2027-10-30 snack'],
    ['Europe/Paris', '2027-10-31T04:00Z', '2027-10-31 breakfast'],
  ];
  // Jest gives a test a copy of process.env, so only another process can change its zone.
  const script = `
    const {timeBandAt} = require('./timeBand.ts');
    for (const [zone, instant] of ${JSON.stringify(cases)}) {
      process.env.TZ = zone;
      console.log(timeBandAt(Date.parse(instant)).key);
    }`;
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  expect(printed.trim().split('\n')).toEqual(cases.map(([, , key]) => key));
});
