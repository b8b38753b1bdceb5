import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Card} from '../../components/Card';
import {StepNumber} from '../../components/StepNumber';
import {Heading} from '../../components/Typography';
import type {Recipe} from '../../domain/recipes/types';
import {showTemperatures} from '../../domain/steps/showTemperatures';
import {useAppSelector} from '../../redux/hooks';

export const Method = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useTranslation();
  const units = useAppSelector((state) => state.settings.units);
  return (
    <Card>
      <Heading>{t('recipe.method')}</Heading>
      {recipe.steps.map(({order, text}) => (
        <View key={order} style={styles.step}>
          <StepNumber order={order} />
          <Text variant="bodyLarge" style={styles.text}>
            {showTemperatures(text, recipe.language, units)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  text: {flex: 1, paddingTop: 4, letterSpacing: 0},
});
