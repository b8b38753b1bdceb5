import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import type {RecipeSummary} from '../../domain/recipes/types';
import {usePalette} from '../../styles/themes';

const HEIGHT = {min: 168, max: 320, shareOfWindow: 0.33};
/** The rings of light round the dish, in heights of the header. */
const RINGS = [2.1, 1.55, 1.08];

/** The dish in a pool of light. It takes no tint from the vibe in the dark, where yellow turns to mud. */
export const Hero = ({recipe}: {recipe: RecipeSummary}): ReactElement => {
  const colors = usePalette();
  const {dark} = useTheme();
  const window = useWindowDimensions();
  const height = Math.round(
    Math.min(HEIGHT.max, Math.max(HEIGHT.min, window.height * HEIGHT.shareOfWindow)),
  );
  const ground = dark ? colors.elevation.level1 : colors.vibes[recipe.vibes[0] ?? 'fresh'].fill;
  const light = {
    backgroundColor: dark ? colors.primary : colors.surface,
    opacity: dark ? 0.05 : 0.26,
  };

  return (
    <View style={[styles.hero, {height, backgroundColor: ground}]}>
      {RINGS.map((ring) => (
        <View
          key={ring}
          style={[
            styles.ring,
            light,
            {width: height * ring, height: height * ring, borderRadius: height * ring},
          ]}
        />
      ))}
      <RecipePicture recipe={recipe} size={height - 8} photoStyle={{width: '100%', height}} />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  ring: {position: 'absolute'},
});
