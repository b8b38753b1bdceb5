import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {StepNotes} from '../../components/StepNotes';
import {StepNumber} from '../../components/StepNumber';
import {Heading} from '../../components/Typography';
import {shownStep} from '../../domain/cooking/shownStep';
import type {Recipe} from '../../domain/recipes/types';
import {useAppSelector} from '../../redux/hooks';

interface Props {
  recipe: Recipe;
  servings: number;
}

export const Method = ({recipe, servings}: Props): ReactElement => {
  const {t} = useTranslation();
  const units = useAppSelector((state) => state.settings.units);
  const steps = recipe.steps.map((step) => shownStep(recipe, step, {servings, units}));
  // Every step is in view here, so what holds for all their text is said once.
  const forAll = steps.flatMap(({notes}) => notes).find(({kind}) => kind === 'writtenFor');
  return (
    <Card>
      <Heading>{t('recipe.method')}</Heading>
      {forAll && <StepNotes notes={[forAll]} />}
      {steps.map(({text, notes}, order) => (
        <View key={order} style={styles.step}>
          <StepNumber order={order} />
          <View style={styles.body}>
            <Text variant="bodyLarge" style={styles.text}>
              {text}
            </Text>
            <StepNotes notes={notes.filter(({kind}) => kind !== 'writtenFor')} />
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  body: {flex: 1, gap: 8},
  text: {paddingTop: 4, letterSpacing: 0},
});
