import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';

import {RecipePicture} from '../../components/Picture';
import type {RecipeSummary} from '../../domain/recipes/types';
import {isInverted} from '../../domain/spin/wheelAngles';
import {useWheelColors} from '../../styles/themes';
import {labelSizes} from './sizes';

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
  const {width, height, lift, nameHeight, room, font} = labelSizes(name, sliceCount, size);
  const angle = (index * 360) / sliceCount;

  const placement = {
    width,
    height,
    left: (size - width) / 2,
    top: (size - height) / 2,
    transform: [{rotate: `${angle}deg`}, {translateY: -lift}],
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
        <Text allowFontScaling={false} numberOfLines={3} style={[styles.name, font, {color: ink}]}>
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
