import {holdsAmount} from '../../src/domain/amounts/holdsAmount';
import {type Language, LANGUAGES} from '../../src/domain/language';
import type {Effort} from '../../src/domain/recipes/tags';
import {findDurations} from '../../src/domain/steps/durations';
import {findTemperatures} from '../../src/domain/steps/temperatures';
import type {Report} from './problems';
import type {RecipeFile} from './schemas';

const MAX_TOTAL_MINUTES: Record<Effort, number> = {easy: 35, medium: 75, project: Infinity};

const describeFigures = (text: string, language: Language): string =>
  [
    ...findDurations(text, language).map(({fromSeconds, seconds}) =>
      fromSeconds === null ? `${seconds} s` : `${fromSeconds}–${seconds} s`,
    ),
    ...findTemperatures(text, language).map(({value, scale}) => `${value} °${scale}`),
  ].join(', ') || 'none';

export const checkStepText = ({steps}: RecipeFile, report: Report): void => {
  steps.forEach((step, index) => {
    const english = describeFigures(step.en, 'en');
    for (const language of LANGUAGES) {
      const field = `steps.${index}.${language}`;
      const figures = describeFigures(step[language], language);
      if (figures !== english) {
        report(field, `Times and temperatures (${figures}) differ from the English (${english})`);
      }
      if (!step[language].includes('°') && findTemperatures(step[language], language).length > 0) {
        report(field, 'A temperature needs its degree sign');
      }
      if (holdsAmount(step[language], language)) report(field, 'Step text holds an amount');
    }
    const durations = findDurations(step.en, 'en').length;
    if (step.timers.length !== durations) {
      report(`steps.${index}.timers`, `Needs ${durations} names, one for each length of time`);
    }
  });
};

export const checkMinutes = ({minutes, effort, steps}: RecipeFile, report: Report): void => {
  const timers = steps.flatMap((step) => findDurations(step.en, 'en'));
  const longestTimer = Math.max(...timers.map((t) => (t.fromSeconds ?? t.seconds) / 60));
  if (minutes.total < Math.max(minutes.active, longestTimer)) {
    report('minutes.total', 'Shorter than the active time or than one of the timers');
  }
  if (minutes.total > MAX_TOTAL_MINUTES[effort]) {
    report('effort', `Over ${MAX_TOTAL_MINUTES[effort]} minutes is not ${effort}`);
  }
};
