import {NOW} from '../../../test/domainFixtures';
import {planAlerts} from './alerts';
import {nudgesFor} from './nudges';
import {addMinute, answer, pause, resume, settle, start} from './timer';

const at = (seconds) => NOW + seconds * 1000;
const wings = (id = 'wings', seconds = 600) =>
  start(
    id,
    {totalSec: seconds, nudges: nudgesFor({seconds, fromSeconds: seconds - 120, halfway: 'turn'})},
    NOW,
  );
const plan = (timers, second = 0) =>
  planAlerts(timers, at(second)).map((alert) => [
    alert.nudge?.kind ?? 'end',
    (alert.at - NOW) / 1000,
  ]);
const ends = (...seconds) => seconds.map((second) => ['end', second]);

test('"8–10 minutes, turning halfway" nudges twice, and then alerts for 2 minutes', () => {
  expect(plan([wings()])).toEqual([
    ['end', 600],
    ['turn', 270],
    ['check', 480],
    ...ends(615, 630, 645, 660, 675, 690, 705, 720),
  ]);
});

test('a pause delays the nudges, and a minute more leaves them where they were', () => {
  const delayed = resume(pause(wings(), at(100)), at(150));
  expect(plan([delayed], 150).slice(0, 3)).toEqual([
    ['end', 650],
    ['turn', 320],
    ['check', 530],
  ]);
  expect(plan([addMinute(wings(), at(100))], 100).slice(0, 3)).toEqual([
    ['end', 660],
    ['turn', 270],
    ['check', 480],
  ]);
});

test('a timer that is still ringing alerts for 2 minutes more, and an answered or paused one never', () => {
  expect(plan([settle(wings(), at(600))], 1000)).toEqual(
    ends(1005, 1020, 1035, 1050, 1065, 1080, 1095, 1110),
  );
  expect(plan([answer(wings(), at(600)), pause(wings(), at(1))], 601)).toEqual([]);
});

test("ten timers with two nudges each fit iOS's 64, and each alerts for 2 minutes", () => {
  const timers = Array.from({length: 10}, (_, index) => wings(`pan${index}`, 600 * (index + 1)));
  const alerts = planAlerts(timers, NOW);

  expect(alerts.length).toBeLessThanOrEqual(64);
  expect(new Set(alerts.map(({id}) => id)).size).toBe(alerts.length);
  for (const timer of timers) {
    const own = alerts.filter((alert) => alert.timer === timer);
    expect(own.filter(({nudge}) => nudge)).toHaveLength(2);
    expect(
      own.filter(({nudge}) => !nudge).map((alert) => (alert.at - timer.endsAt) / 1000),
    ).toEqual([0, 40, 80, 120]);
  }
});
