import type {ReactElement} from 'react';
import {StyleSheet, Text as Span} from 'react-native';
import {Text} from 'react-native-paper';

import type {UnitSystem} from '../../domain/amounts/types';
import {shownStep} from '../../domain/cooking/shownStep';
import type {Recipe, Step} from '../../domain/recipes/types';
import {stepSpans} from '../../domain/steps/stepSpans';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';

interface Props {
  recipe: Recipe;
  step: Step;
  units: UnitSystem;
  isCurrent: boolean;
}

export const StepText = ({recipe, step, units, isCurrent}: Props): ReactElement => {
  const colors = usePalette();
  const marked = {backgroundColor: colors.marker};
  const highlights = {ingredient: {color: colors.primary}, time: marked, temperature: marked};

  return (
    <Text
      testID={isCurrent ? 'step-text' : undefined}
      aria-live="polite"
      accessibilityLanguage={recipe.language}
      style={styles.text}
    >
      {stepSpans(recipe, shownStep(recipe, step, {servings: recipe.baseServings, units}).text).map(
        ({text, kind}, index) =>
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

const styles = StyleSheet.create({
  text: {fontSize: 24, lineHeight: 34},
});
