import {Image} from 'expo-image';
import {memo, type ReactElement, useState} from 'react';
import type {ImageStyle} from 'react-native';

import {pictures} from '../../generated/pictures';
import type {RecipeSummary} from '../domain/recipes/types';
import {MEAL_PICTURES} from '../styles/artwork';

export const Illustration = memo(function Illustration({
  name,
  size,
}: {
  name: string;
  size: number;
}): ReactElement {
  return (
    <Image
      source={pictures.get(name)?.()}
      accessibilityLabel=""
      accessible={false}
      recyclingKey={name}
      style={{width: size, height: size}}
    />
  );
});

interface Props {
  recipe: RecipeSummary;
  size: number;
  /** The frame of a photograph, where it differs from the illustration's. */
  photoStyle?: ImageStyle;
}

/** The recipe's photograph, or else its own illustration, or else its meal type's. */
export const RecipePicture = ({recipe, size, photoStyle}: Props): ReactElement => {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const {imageUri, mealTypes} = recipe;

  if (imageUri === null || imageUri === failedUri) {
    return <Illustration name={MEAL_PICTURES[mealTypes[0] ?? 'dinner']} size={size} />;
  }
  return (
    <Image
      source={{uri: imageUri}}
      accessibilityLabel=""
      accessible={false}
      recyclingKey={imageUri}
      onError={() => setFailedUri(imageUri)}
      style={photoStyle ?? {width: size, height: size, borderRadius: size / 4}}
    />
  );
};
