import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {IngredientRow} from '../../components/IngredientRow';
import {Notice} from '../../components/Notice';
import {AlertsBanner} from '../../components/timers/AlertsBanner';
import {Toggle} from '../../components/Toggle';
import {SupportingText, Heading} from '../../components/Typography';
import {holdsAmount} from '../../domain/amounts/holdsAmount';
import type {Cook} from '../../domain/cooking/cook';
import {scaledLines} from '../../domain/cooking/scaledLines';
import type {Recipe} from '../../domain/recipes/types';
import {showTemperatures} from '../../domain/steps/showTemperatures';
import {useAppSelector} from '../../redux/hooks';
import {layout} from '../../styles/layout';
import {Checklist} from './Checklist';
import {StepText} from './StepText';
import {TimerChips} from './TimerChips';
import type {StepSpeech} from './useStepSpeech';

interface Props {
  recipe: Recipe;
  cook: Cook;
  order: number;
  isCurrent: boolean;
  wide: boolean;
  speech: StepSpeech;
  ticked: number[];
  onTick: (order: number) => void;
}

export const StepPage = ({
  recipe,
  cook,
  order,
  isCurrent,
  wide,
  speech,
  ticked,
  onTick,
}: Props): ReactElement | null => {
  const {t} = useTranslation();
  const units = useAppSelector((state) => state.settings.units);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) scroller.current?.scrollTo({y: 0, animated: false});
  }, [order, isCurrent]);

  const step = recipe.steps[order];
  if (!step) return null;
  const {servings} = cook;
  const next = recipe.steps[order + 1];
  const lines = scaledLines(recipe, {servings, units}, step.uses);
  const textIsUnscaled =
    recipe.source === 'online' &&
    servings !== recipe.baseServings &&
    holdsAmount(step.text, recipe.language);

  return (
    <ScrollView
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={[layout.column, styles.page, wide && styles.widePage]}
    >
      <View style={[styles.section, wide && styles.mainColumn]}>
        <View style={styles.header}>
          <SupportingText variant="titleSmall" style={styles.title}>
            {recipe.title}
          </SupportingText>
          <Toggle label={t('cook.autoRead')} on={speech.autoRead} onChange={speech.setAutoRead} />
        </View>
        <StepText recipe={recipe} step={step} units={units} isCurrent={isCurrent} />
        <TimerChips recipe={recipe} step={step} cook={cook} isCurrent={isCurrent} />
        {textIsUnscaled && <Notice text={t('cook.writtenFor', {count: recipe.baseServings})} />}
        {speech.fellBack && <Notice icon="translate" text={t('cook.noVoice')} />}
        <AlertsBanner />
      </View>

      <View style={[styles.section, wide && styles.sideColumn]}>
        {lines.length > 0 && (
          <Card style={styles.card}>
            <Heading variant="titleSmall">{t('cook.thisStep')}</Heading>
            {lines.map(({order: key, amount, rest, hint}) => (
              <IngredientRow
                key={key}
                large
                testID="step-ingredient"
                amount={amount}
                rest={rest}
                hint={hint}
              />
            ))}
          </Card>
        )}
        {next && (
          <SupportingText testID="next-step" variant="bodyLarge" numberOfLines={1}>
            {t('cook.upNext', {text: showTemperatures(next.text, recipe.language, units)})}
          </SupportingText>
        )}
        <Checklist
          recipe={recipe}
          servings={servings}
          units={units}
          ticked={ticked}
          onTick={onTick}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {paddingTop: 0},
  widePage: {flexDirection: 'row', alignItems: 'flex-start', gap: 24},
  section: {gap: 12},
  mainColumn: {flex: 3},
  sideColumn: {flex: 2, paddingTop: 12},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    marginBottom: -8,
  },
  title: {flexGrow: 1, flexBasis: 100},
  card: {gap: 0, paddingVertical: 12},
});
