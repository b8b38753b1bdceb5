import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {IngredientRow} from '../../components/IngredientRow';
import {Notice} from '../../components/Notice';
import {StepNotes} from '../../components/StepNotes';
import {Touchable} from '../../components/Touchable';
import {scaledLines} from '../../domain/cooking/scaledLines';
import {shownStep} from '../../domain/cooking/shownStep';
import {useWords} from '../../i18n/useWords';
import {selectNote} from '../../redux/features/history/notes';
import {useAppSelector} from '../../redux/hooks';
import {GUTTER} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import type {PageProps} from './pageProps';
import {PageScroller} from './PageScroller';
import {StepText} from './StepText';
import {useCookLayout} from './useCookLayout';

interface HalfProps {
  onward?: boolean;
  disabled: boolean;
  onTurn: (by: number) => void;
}

const Half = ({onward, disabled, onTurn}: HalfProps): ReactElement => {
  const {t} = useWords();
  const colors = usePalette();
  return (
    <Touchable
      aria-label={t(onward ? 'cook.next' : 'cook.back')}
      disabled={disabled}
      onPress={() => onTurn(onward ? 1 : -1)}
      style={[styles.half, onward ? styles.right : styles.left]}
    >
      {!disabled && (
        <Icon name={onward ? 'chevron-right' : 'chevron-left'} color={colors.outline} size={40} />
      )}
    </Touchable>
  );
};

/** The step and its amounts, over two halves that turn the page. */
export const BigPage = ({
  onTurn,
  ...page
}: PageProps & Pick<HalfProps, 'onTurn'>): ReactElement | null => {
  const {recipe, cook, order, isCurrent, fault} = page;
  const {t} = useWords();
  const {roomy} = useCookLayout();
  const units = useAppSelector((state) => state.settings.units);
  const note = useAppSelector((state) => selectNote(state, recipe.id)?.text);

  const step = recipe.steps[order];
  if (!step) return null;
  const portioning = {servings: cook.servings, units};
  const {text, notes} = shownStep(recipe, step, portioning);
  const size = roomy ? 48 : 32;

  return (
    <PageScroller page={page} contentContainerStyle={styles.page}>
      <Half disabled={order === 0} onTurn={onTurn} />
      <Half onward disabled={order === recipe.steps.length - 1} onTurn={onTurn} />
      <View style={[styles.words, {padding: size / 2}]}>
        {fault && <Notice icon="volume-off" text={t(`cook.${fault}`)} />}
        <StepText recipe={recipe} text={text} size={size} isCurrent={isCurrent} />
        <View style={styles.amounts}>
          {scaledLines(recipe, portioning, step.uses).map(({order: key, amount, rest, hint}) => (
            <View key={key} style={[styles.amount, {flexBasis: size * 8}]}>
              <IngredientRow
                size={size * 0.875}
                testID="step-ingredient"
                amount={amount}
                rest={rest}
                hint={hint}
              />
            </View>
          ))}
        </View>
        <StepNotes notes={notes} />
        {order === 0 && note ? <Notice icon="note-text-outline" text={note} /> : null}
      </View>
    </PageScroller>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingBottom: 28},
  // Transparent also under a mouse, which would otherwise tint half of the page.
  half: {
    backgroundColor: 'transparent',
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    justifyContent: 'flex-end',
  },
  left: {left: 0, alignItems: 'flex-start'},
  right: {right: 0, alignItems: 'flex-end'},
  words: {gap: 12, pointerEvents: 'none'},
  amounts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER},
  amount: {flexGrow: 1, flexShrink: 1},
});
