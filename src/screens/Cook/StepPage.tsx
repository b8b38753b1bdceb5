import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {IngredientRow} from '../../components/IngredientRow';
import {Notice} from '../../components/Notice';
import {StepNotes} from '../../components/StepNotes';
import {Heading, SupportingText} from '../../components/Typography';
import {scaledLines} from '../../domain/cooking/scaledLines';
import {shownStep} from '../../domain/cooking/shownStep';
import {useWords} from '../../i18n/useWords';
import {tickToggled} from '../../redux/features/cooks/slice';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {GUTTER, layout} from '../../styles/layout';
import {BeforeStarting} from './BeforeStarting';
import {Checklist} from './Checklist';
import type {PageProps} from './pageProps';
import {PageScroller} from './PageScroller';
import {StepText} from './StepText';
import {useCookLayout} from './useCookLayout';

const TOP_GAP = 8;

interface Props extends PageProps {
  /** Scrolls with the page. */
  header: ReactNode;
}

export const StepPage = ({header, ...page}: Props): ReactElement | null => {
  const {recipe, cook, order, isCurrent, fault} = page;
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {roomy} = useCookLayout();
  const units = useAppSelector((state) => state.settings.units);

  const step = recipe.steps[order];
  if (!step) return null;
  const {id, servings, ticked, stage} = cook;
  const portioning = {servings, units};
  const {text, notes} = shownStep(recipe, step, portioning);
  const lines = scaledLines(recipe, portioning, step.uses);
  const next = recipe.steps[order + 1];

  return (
    <PageScroller
      page={page}
      contentContainerStyle={[layout.column, styles.page, roomy && styles.roomy]}
    >
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.main}>
        {fault && <Notice icon="volume-off" text={t(`cook.${fault}`)} />}
        {order === 0 && <BeforeStarting recipe={recipe} />}
        <StepText recipe={recipe} text={text} size={roomy ? 30 : 24} isCurrent={isCurrent} />
        <StepNotes notes={notes} />
        {stage === 'finished' && <Notice icon="check" text={t('cook.finished')} />}
      </View>

      <View style={styles.side}>
        {lines.length > 0 && (
          <Card style={styles.card}>
            <Heading variant="titleSmall">{t('cook.thisStep')}</Heading>
            {lines.map(({order: key, amount, rest, hint}) => (
              <IngredientRow
                key={key}
                size={20}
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
            {t('cook.upNext', {text: shownStep(recipe, next, portioning).text})}
          </SupportingText>
        )}
        <Checklist
          recipe={recipe}
          servings={servings}
          units={units}
          ticked={ticked}
          onTick={(line) => dispatch(tickToggled({id, order: line}))}
        />
      </View>
    </PageScroller>
  );
};

// The two columns stand side by side wherever both fit.
const styles = StyleSheet.create({
  page: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, paddingTop: TOP_GAP},
  roomy: {paddingTop: 24},
  header: {
    flexGrow: 1,
    flexBasis: '100%',
    marginHorizontal: -GUTTER,
    marginTop: -TOP_GAP,
    marginBottom: -GUTTER,
  },
  main: {flexGrow: 3, flexShrink: 1, flexBasis: 330, gap: 10},
  side: {flexGrow: 2, flexShrink: 1, flexBasis: 230, gap: 16},
  card: {gap: 0, paddingVertical: 12},
});
