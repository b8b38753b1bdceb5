import {screen} from '@testing-library/react-native';

import {seededRandom} from '../../src/domain/spin/random';
import {disk} from '../phone/disk';
import {HOUR, MINUTE, running, SECOND} from '../phone/process';
import {sound} from '../phone/sound';
import * as user from './user';

const STEPS = 60;
const ROLES = /^(button|tab|radio|checkbox|switch)$/;
/** The main job's controls, which a walk with even odds would seldom get through. */
const ONWARD = /Start cooking|Start timer:|^Next|^Finish|Resume cooking|View recipe|^Spin$/;
/** These would end the walk's English, or its evidence. */
const AVOIDED = /Français|Español|Clear all|backup/;

const nameOf = (control) =>
  control.props.accessibilityLabel ?? user.textOf(control).replace(/\p{Co}/gu, '');

test.each(['first', 'second'])(
  'the %s random walk has no crash, no meal twice and no alarm without its card',
  async (seed) => {
    const random = seededRandom(seed);
    const oneOf = (items) => items[Math.floor(random() * items.length)];
    const tapSomething = async (sinceLastMs) => {
      const controls = screen
        .queryAllByRole(ROLES, {disabled: false})
        .filter((control) => !AVOIDED.test(nameOf(control)));
      const onward = controls.filter((control) => ONWARD.test(nameOf(control)));
      await user.tap(oneOf(onward.length > 0 && random() < 0.6 ? onward : controls), sinceLastMs);
    };
    const tap = () => tapSomething(SECOND);
    const moves = [
      ...Array(9).fill(tap),
      ...Array(3).fill(() => tap().then(() => tapSomething(120))),
      user.pressBackButton,
      () => user.relaunch(oneOf([undefined, 'recipe/tomato-soup', 'recipe/shakshuka'])),
      () => user.stayAway(oneOf([MINUTE, 9 * MINUTE, 5 * HOUR])),
      () =>
        user
          .happen(() => jest.setSystemTime(Date.now() + oneOf([-HOUR, 12 * MINUTE])))
          .then(() => user.wait(SECOND)),
    ];

    await user.cook('tomato-soup', 3);
    await user.tapChip();
    const finished = new Set();
    for (let step = 0; step < STEPS; step++) {
      await oneOf(moves)();
      const {cooks, timers, history} = running.store.getState();
      for (const {id, stage} of cooks) if (stage === 'finished') finished.add(id);

      expect(disk.column("SELECT message FROM errorLog WHERE message NOT LIKE 'Skipped%'")).toEqual(
        [],
      );
      const logged = history.meals.map(({id}) => id);
      expect(logged.toSorted()).toEqual(disk.column('SELECT id FROM mealLogs ORDER BY id'));
      expect([...finished]).toEqual(expect.arrayContaining(logged));
      const ringing = timers.list.some((timer) => timer.ringing);
      expect(sound.chimes()).toBe(Number(ringing));
      if (ringing)
        expect(screen.getAllByRole('button', {name: /^Dismiss/}).length).toBeGreaterThan(0);
    }
  },
);
