import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {IngredientRow} from '../../components/IngredientRow';
import {Stepper} from '../../components/Stepper';
import {SupportingText, Heading} from '../../components/Typography';
import {UnitsToggle} from '../../components/UnitsToggle';
import {scaledLines} from '../../domain/cooking/scaledLines';
import {clampServings, MAX_SERVINGS, MIN_SERVINGS} from '../../domain/recipes/servings';
import type {Recipe} from '../../domain/recipes/types';
import {useWords} from '../../i18n/useWords';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {useServings} from './servings';
import {ServingsNotice} from './ServingsNotice';

const ScaledIngredients = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  const [servings, setServings] = useServings();
  const units = useAppSelector((state) => state.settings.units);
  const step = (direction: number): void =>
    setServings((before) => clampServings(before + direction));
  const base = {count: recipe.baseServings};

  return (
    <>
      <Stepper
        value={t('recipe.servings', {count: servings})}
        down={{label: t('recipe.fewerServings'), possible: servings > MIN_SERVINGS}}
        up={{label: t('recipe.moreServings'), possible: servings < MAX_SERVINGS}}
        onStep={step}
      />
      {recipe.servingsEstimated && <SupportingText>{t('recipe.estimated', base)}</SupportingText>}
      <ServingsNotice recipe={recipe} servings={servings} onServings={setServings} />
      <View>
        {scaledLines(recipe, {servings, units}).map(({order, amount, rest, hint}) => (
          <IngredientRow key={order} amount={amount} rest={rest} hint={hint} />
        ))}
      </View>
    </>
  );
};

export const Ingredients = ({recipe}: {recipe: Recipe}): ReactElement => {
  const {t} = useWords();
  return (
    <Card>
      <View style={layout.spread}>
        <Heading>{t('recipe.ingredients')}</Heading>
        <UnitsToggle />
      </View>
      <ScaledIngredients recipe={recipe} />
    </Card>
  );
};
