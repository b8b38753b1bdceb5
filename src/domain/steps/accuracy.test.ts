import {describeWithSharedData, readSharedJsonl} from '../../../test/sharedData';
import type {Language} from '../language';
import {findDurations} from './durations';
import {findTemperatures} from './temperatures';

interface Row {
  lang: Language;
  text: string;
  seconds?: number[];
  temperatures?: {value: number; scale: string}[];
}

const expectAccuracy = (
  name: string,
  rows: Row[],
  isRight: (row: Row) => boolean,
  target: number,
): void => {
  const right = rows.filter(isRight).length;
  process.stdout.write(`${name}: ${right} of ${rows.length} exactly right\n`);
  expect(right / rows.length).toBeGreaterThanOrEqual(target);
};

describeWithSharedData('accuracy on published steps', () => {
  test.each<[Language, number]>([
    ['en', 0.98],
    ['fr', 0.97],
    ['es', 0.97],
  ])('durations in %s', (language, target) => {
    const rows = readSharedJsonl<Row>('durations.jsonl').filter(({lang}) => lang === language);
    const isRight = ({text, seconds = []}: Row): boolean =>
      findDurations(text, language)
        .map((found) => found.seconds)
        .join() === seconds.join();
    expectAccuracy(`Durations, ${language}`, rows, isRight, target);
  });

  test('temperatures', () => {
    const listed = (found: Row['temperatures'] = []): string =>
      found.map(({value, scale}) => value + scale).join();
    const isRight = ({lang, text, temperatures}: Row): boolean =>
      listed(findTemperatures(text, lang)) === listed(temperatures);
    expectAccuracy('Temperatures', readSharedJsonl<Row>('temperatures.jsonl'), isRight, 0.97);
  });
});
