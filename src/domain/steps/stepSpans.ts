import type {Recipe} from '../recipes/types';
import {findDurations} from './durations';
import {inTextOrder} from './edits';
import {findHeatReadings} from './heatReadings';
import {findMentions} from './mentions';
import type {TextRange} from './tokens';

interface StepSpan {
  text: string;
  kind: 'plain' | 'ingredient' | 'time' | 'temperature';
}

const marked = (
  ranges: TextRange[],
  kind: StepSpan['kind'],
): (TextRange & Pick<StepSpan, 'kind'>)[] => ranges.map(({start, end}) => ({start, end, kind}));

/** A step as it is shown, cut into the pieces that are highlighted and those between them. */
export const stepSpans = (
  {ingredients, language}: Pick<Recipe, 'ingredients' | 'language'>,
  shown: string,
): StepSpan[] => {
  const highlights = inTextOrder([
    ...marked(findDurations(shown, language), 'time'),
    ...marked(findHeatReadings(shown, language), 'temperature'),
    ...marked(findMentions(shown, ingredients, language), 'ingredient'),
  ]);

  const spans: StepSpan[] = [];
  let reached = 0;
  for (const {start, end, kind} of highlights) {
    spans.push({text: shown.slice(reached, start), kind: 'plain'});
    spans.push({text: shown.slice(start, end), kind});
    reached = end;
  }
  spans.push({text: shown.slice(reached), kind: 'plain'});
  return spans.filter(({text}) => text !== '');
};
