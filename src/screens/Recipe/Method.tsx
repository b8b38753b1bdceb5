import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {StepNotes} from '../../components/StepNotes';
import {StepNumber} from '../../components/StepNumber';
import {Heading} from '../../components/Typography';
import type {UnitSystem} from '../../domain/amounts/types';
import {panSizeIn, stepNotes, stepText} from '../../domain/cooking/shownStep';
import type {Recipe, Step} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {useServings} from './servings';

interface StepProps {
  recipe: Recipe;
  step: Step;
  units: UnitSystem;
  panSize: string;
  children?: ReactNode;
}

/** It is not given the servings, so that most steps are left alone when they change. */
const MethodStep = ({recipe, step, units, panSize, children}: StepProps): ReactElement => (
  <View style={styles.step}>
    <StepNumber order={step.order} />
    <View style={styles.body}>
      <Text variant="bodyLarge" style={styles.text}>
        {stepText(recipe, step, units, panSize)}
      </Text>
      {children}
    </View>
  </View>
);

const Steps = ({recipe}: {recipe: Recipe}): ReactElement => {
  const [servings] = useServings();
  const units = useAppSelector((state) => state.settings.units);
  const steps = recipe.steps.map((step) => ({
    step,
    panSize: panSizeIn(recipe, step, {servings, units}),
    notes: stepNotes(recipe, step, {servings, units}),
  }));
  // Every step is in view here, so what holds for all their text is said once.
  const forAll = steps.flatMap(({notes}) => notes).find(({kind}) => kind === 'writtenFor');
  return (
    <>
      {forAll && <StepNotes notes={[forAll]} />}
      {steps.map(({step, panSize, notes}) => (
        <MethodStep key={step.order} recipe={recipe} step={step} units={units} panSize={panSize}>
          {!forAll && notes.length > 0 && <StepNotes notes={notes} />}
        </MethodStep>
      ))}
    </>
  );
};

export const Method = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  return (
    <Card>
      <Heading>{t('recipe.method')}</Heading>
      <Steps recipe={recipe} />
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  body: {flex: 1, gap: 8},
  text: {paddingTop: 4, letterSpacing: 0},
});
