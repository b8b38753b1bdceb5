import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import type {RecipeSummary} from '../../domain/recipes/types';
import {WHEEL_COLORS} from '../../styles/themes';
import {FACE_RADIUS} from './WheelFace';

// Shares of the face's radius, from the hub.
const NAME_TOP = 0.94;
const NAME_BOTTOM = 0.62;
const NAME_WAIST = 0.68;
const PICTURE_SIZE = 0.27;
const FONT_SIZE = 0.085;
/** The width of an average bold letter, in font sizes. */
const LETTER_WIDTH = 0.6;

interface Props {
  recipe: RecipeSummary;
  index: number;
  sliceCount: number;
  size: number;
  /** A screen reader hears each candidate once. */
  repeated: boolean;
}

/** Reads across its slice, so that the winner stands upright under the fork. */
export const SliceLabel = ({recipe, index, sliceCount, size, repeated}: Props): ReactElement => {
  const radius = (size / 2) * FACE_RADIUS;
  const width = 2 * radius * NAME_WAIST * Math.tan(Math.PI / sliceCount);
  const nameHeight = radius * (NAME_TOP - NAME_BOTTOM);
  const pictureSize = Math.round(radius * PICTURE_SIZE);
  const height = nameHeight + pictureSize;
  const longestWord = Math.max(...recipe.shortTitle.split(/[ -]/).map((word) => word.length));
  const fontSize = Math.min(radius * FONT_SIZE, width / (longestWord * LETTER_WIDTH));

  const placement = {
    width,
    height,
    left: (size - width) / 2,
    top: (size - height) / 2,
    transform: [
      {rotate: `${(index * 360) / sliceCount}deg`},
      {translateY: height / 2 - radius * NAME_TOP},
    ],
  };

  return (
    <View
      testID="wheel-slice"
      role="listitem"
      accessible
      aria-label={recipe.title}
      aria-hidden={repeated}
      style={[styles.slice, placement]}
    >
      <View style={[styles.nameBox, {height: nameHeight}]}>
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          style={[styles.name, {fontSize, lineHeight: fontSize * 1.2}]}
        >
          {recipe.shortTitle}
        </Text>
      </View>
      <RecipePicture recipe={recipe} size={pictureSize} />
    </View>
  );
};

const styles = StyleSheet.create({
  slice: {position: 'absolute', alignItems: 'center', pointerEvents: 'none'},
  nameBox: {alignSelf: 'stretch', justifyContent: 'center'},
  name: {color: WHEEL_COLORS.ink, fontWeight: '700', textAlign: 'center'},
});
