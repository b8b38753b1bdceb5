import type {Language} from '../language';
import {findHeatReadings} from './heatReadings';
import type {Scale} from './scales';
import type {TextRange} from './tokens';

export interface Temperature extends TextRange {
  value: number;
  scale: Scale;
}

/** Every temperature as it is written, in order. A range gives both of its ends. */
export const findTemperatures = (text: string, language: Language): Temperature[] =>
  findHeatReadings(text, language).flatMap(({figures, scale, end}) =>
    figures.map((figure, index) => ({
      ...figure,
      scale,
      end: index === figures.length - 1 ? end : figure.end,
    })),
  );
