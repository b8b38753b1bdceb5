import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import type {RecipeSummary} from '../../domain/recipes/types';
import {isInverted} from '../../domain/spin/wheelAngles';
import {useWheelColors} from '../../styles/themes';
import {FACE_RADIUS} from './WheelFace';

// Shares of the face's radius, from the hub.
const NAME_TOP = 0.96;
const NAME_BOTTOM = 0.68;
const NAME_WAIST = 0.72;
const WIDEST_NAME = 0.66;
const FONT_SIZE = 0.083;
/** The width of a letter in a wide bold word, in font sizes. */
const LETTER_WIDTH = 0.65;

const CHOOSE = [{name: 'activate'}];

interface Props {
  recipe: RecipeSummary;
  name: string;
  index: number;
  sliceCount: number;
  size: number;
  rest: number;
  /** A screen reader hears each candidate once. */
  repeated: boolean;
  onChoose: () => void;
}

/** Turned so that its dish is upright, and its name never upside down, once the wheel rests. */
export const SliceLabel = (props: Props): ReactElement => {
  const {recipe, name, index, sliceCount, size, rest, repeated, onChoose} = props;
  const {ink} = useWheelColors();
  const radius = (size / 2) * FACE_RADIUS;
  const halfAngle = Math.PI / sliceCount;
  const width = radius * Math.min(2 * NAME_WAIST * Math.tan(halfAngle), WIDEST_NAME);
  const nameHeight = radius * (NAME_TOP - NAME_BOTTOM);
  // The largest circle that fits the slice beneath the name.
  const room = (2 * radius * NAME_BOTTOM) / (1 + 1 / Math.sin(halfAngle));
  const height = nameHeight + room;
  const longestWord = Math.max(...name.split(/[ -]/).map((word) => word.length));
  const fontSize = Math.min(radius * FONT_SIZE, width / (longestWord * LETTER_WIDTH));
  const angle = (index * 360) / sliceCount;

  const placement = {
    width,
    height,
    left: (size - width) / 2,
    top: (size - height) / 2,
    transform: [{rotate: `${angle}deg`}, {translateY: height / 2 - radius * NAME_TOP}],
  };

  return (
    <View
      testID="wheel-slice"
      role="listitem"
      accessible
      aria-label={recipe.title}
      aria-hidden={repeated}
      accessibilityActions={CHOOSE}
      onAccessibilityAction={onChoose}
      style={[styles.slice, placement]}
    >
      <View
        style={[styles.nameBox, {height: nameHeight}, isInverted(angle + rest) && styles.flipped]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          style={[styles.name, {color: ink, fontSize, lineHeight: fontSize * 1.12}]}
        >
          {name}
        </Text>
      </View>
      <View
        style={[
          styles.dish,
          {width: room, height: room, transform: [{rotate: `${-angle - rest}deg`}]},
        ]}
      >
        <RecipePicture
          recipe={recipe}
          size={Math.round(room)}
          photoStyle={{width: room - 4, height: room - 4, borderRadius: room / 2}}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  slice: {position: 'absolute', alignItems: 'center'},
  nameBox: {alignSelf: 'stretch', justifyContent: 'center'},
  flipped: {transform: [{rotate: '180deg'}]},
  name: {fontWeight: '700', textAlign: 'center', userSelect: 'none'},
  dish: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
