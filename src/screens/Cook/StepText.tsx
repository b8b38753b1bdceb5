import type {ReactElement} from 'react';
import {Text as Span, useWindowDimensions} from 'react-native';
import {Text} from 'react-native-paper';

import type {Recipe} from '../../domain/recipes/types';
import {stepSpans} from '../../domain/steps/stepSpans';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

const LARGEST = 56;
/** In font sizes. Text that grew beyond this would leave less than a word on a line. */
const SHORTEST_LINE = 6.6;

interface Props {
  recipe: Recipe;
  /** From `shownStep`. */
  text: string;
  size: number;
  isCurrent: boolean;
}

export const StepText = ({recipe, text: shown, size, isCurrent}: Props): ReactElement => {
  const colors = usePalette();
  const largest = Math.min(LARGEST, useWindowDimensions().width / SHORTEST_LINE);
  const marked = {backgroundColor: colors.marker};
  const highlights = {ingredient: {color: colors.primary}, time: marked, temperature: marked};

  return (
    <Text
      testID={isCurrent ? 'step-text' : undefined}
      role="status"
      maxFontSizeMultiplier={Math.max(1, largest / size)}
      accessibilityLanguage={recipe.language}
      style={{fontSize: size, lineHeight: size + 9}}
    >
      {stepSpans(recipe, shown).map(({text, kind}, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <Span key={index} style={[layout.bold, highlights[kind]]}>
            {text}
          </Span>
        ),
      )}
    </Text>
  );
};
