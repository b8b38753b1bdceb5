import {clockFace} from './clockFace';

test.each([
  [0, '0:00'],
  [9, '0:09'],
  [60, '1:00'],
  [545, '9:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [4145, '1:09:05'],
  [43_200, '12:00:00'],
])('%i seconds read %s', (seconds, face) => {
  expect(clockFace(seconds)).toBe(face);
});
