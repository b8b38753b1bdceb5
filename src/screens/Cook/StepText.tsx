import type {ReactElement} from 'react';
import {Text as Span} from 'react-native';
import {Text} from 'react-native-paper';

import type {Recipe} from '../../domain/recipes/types';
import {stepSpans} from '../../domain/steps/stepSpans';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

/** Beyond this, the system's text size would leave less than a word on a line. */
const LARGEST = 56;

interface Props {
  recipe: Recipe;
  /** From `shownStep`. */
  text: string;
  size: number;
  isCurrent: boolean;
}

export const StepText = ({recipe, text: shown, size, isCurrent}: Props): ReactElement => {
  const colors = usePalette();
  const marked = {backgroundColor: colors.marker};
  const highlights = {ingredient: {color: colors.primary}, time: marked, temperature: marked};

  return (
    <Text
      testID={isCurrent ? 'step-text' : undefined}
      role="status"
      maxFontSizeMultiplier={LARGEST / size}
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
