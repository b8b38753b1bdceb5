import type {ReactElement} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';

import {Heading, SupportingText} from '../../components/Typography';
import {useTap} from '../../components/useTap';
import type {RecipeSummary} from '../../domain/recipes/types';
import type {Filters} from '../../domain/spin/picks';
import {otherName} from '../../domain/spin/sliceNames';
import {useRecipe} from '../../redux/features/recipes/useRecipe';
import {layout} from '../../styles/layout';
import {usePalette} from '../../styles/themes';
import {ResultFacts} from './ResultFacts';
import {Spotlight} from './Spotlight';

const LONGEST_WORD_WIDTH = 140;

interface Props {
  recipe: RecipeSummary;
  picks: Filters;
  slice: number;
  /** A short card has no description, and a poster has its picture on top. */
  size: 'short' | 'full' | 'poster';
  /** The wheel chose it, and no finger. */
  isRevealed: boolean;
  onPress: () => void;
}

export const ResultCard = ({
  recipe,
  picks,
  slice,
  size,
  isRevealed,
  onPress,
}: Props): ReactElement => {
  const colors = usePalette();
  const {width, height, fontScale} = useWindowDimensions();
  // A browser works out by itself how wide the longest word is.
  const minWidth = fontScale > 1 ? LONGEST_WORD_WIDTH * fontScale : 'auto';
  const body = useRecipe(recipe.id);
  const sliceName = otherName(recipe);
  const pictureSize =
    size === 'poster'
      ? Math.min(220, Math.round(height * 0.28))
      : Math.min(120, Math.round(width * 0.27));

  return (
    // A short cut for a finger: View recipe is the control.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={useTap(onPress)}
      style={({pressed}) => [
        styles.card,
        size !== 'poster' && styles.row,
        {
          backgroundColor: pressed ? colors.surfaceVariant : colors.surface,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      <Spotlight
        recipe={recipe}
        slice={slice}
        size={pictureSize}
        isRevealed={isRevealed}
        style={styles.picture}
      />
      <View style={[styles.text, size === 'poster' ? styles.roomy : [styles.beside, {minWidth}]]}>
        {sliceName && (
          <Text variant="labelMedium" style={[layout.bold, styles.tight, {color: colors.primary}]}>
            {sliceName}
          </Text>
        )}
        <Heading testID="wheel-result" style={styles.title}>
          {recipe.title}
        </Heading>
        {size !== 'short' && body?.description && (
          <SupportingText style={styles.description}>{body.description}</SupportingText>
        )}
        <ResultFacts recipe={recipe} ahead={body?.ahead} picks={picks} />
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    marginBottom: 2,
    borderWidth: 1,
    borderRadius: 20,
    boxShadow: '0 2px 12px rgba(15, 30, 5, 0.18)',
  },
  // The words move under the picture when large text needs the width.
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  picture: {flexGrow: 1, padding: 4},
  text: {justifyContent: 'center', paddingHorizontal: 12, paddingVertical: 8},
  beside: {flexGrow: 1000, flexShrink: 1, flexBasis: 0},
  roomy: {paddingHorizontal: 16, paddingVertical: 14},
  tight: {letterSpacing: 0},
  title: {marginBottom: 4, fontSize: 18, lineHeight: 22, letterSpacing: 0},
  description: {marginBottom: 6, fontSize: 13, lineHeight: 17, letterSpacing: 0},
});
