import {readCustomLength} from './customLength';

const read = (typed) => readCustomLength({hours: '', minutes: '', seconds: '', ...typed});

test.each([
  [{seconds: '1'}, 1],
  [{hours: '12'}, 43_200],
  [{hours: '1', minutes: '02', seconds: '3'}, 3723],
  [{minutes: '90'}, 5400],
  [{minutes: ' 5 ', seconds: ' '}, 300],
  [{minutes: '1.5'}, 90],
  [{minutes: '1,5'}, 90],
  [{hours: ',5'}, 1800],
  [{hours: '1.1'}, 3960],
])('%j lasts %i seconds', (typed, seconds) => {
  expect(read(typed)).toEqual({seconds});
});

test.each([{}, {minutes: '0'}, {seconds: '0.9'}, {hours: '12', seconds: '1'}, {minutes: '721'}])(
  '%j is outside 1 second to 12 hours',
  (typed) => {
    expect(read(typed)).toEqual({error: 'outOfRange'});
  },
);

test.each(['ten', '-5', '1e2', '0x10', '1:30', '1 0', '1.2.3', '.', 'Infinity'])(
  '"%s" is not a number',
  (minutes) => {
    expect(read({minutes, seconds: '30'})).toEqual({error: 'notANumber'});
  },
);
