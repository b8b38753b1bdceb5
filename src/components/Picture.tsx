import {Image} from 'expo-image';
import {type ReactElement, useState} from 'react';
import type {ImageStyle} from 'react-native';

import {pictures} from '../../generated/pictures';
import type {MealType} from '../domain/recipes/tags';
import type {RecipeSummary} from '../domain/recipes/types';
import {usePhoto} from '../redux/features/online/usePhoto';

const Drawing = ({name, size}: {name: string; size: number}): ReactElement => (
  <Image
    source={pictures.get(name)?.()}
    accessibilityLabel=""
    accessible={false}
    recyclingKey={name}
    style={{width: size, height: size}}
  />
);

export const MealPicture = ({mealType, size}: {mealType: MealType; size: number}): ReactElement => (
  <Drawing name={`meal-${mealType}`} size={size} />
);

interface Props {
  recipe: RecipeSummary;
  size: number;
  /** The frame of a photograph, where it differs from the illustration's. */
  photoStyle?: ImageStyle;
}

/** The recipe's photograph, or else its own illustration, or else its meal type's. */
export const RecipePicture = ({recipe, size, photoStyle}: Props): ReactElement => {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const {id, imageUri, mealTypes} = recipe;
  const photo = usePhoto(imageUri);

  if (photo === undefined || imageUri === failedUri) {
    return pictures.has(id) ? (
      <Drawing name={id} size={size} />
    ) : (
      <MealPicture mealType={mealTypes[0] ?? 'dinner'} size={size} />
    );
  }
  return (
    <Image
      source={{uri: photo}}
      cachePolicy="none"
      accessibilityLabel=""
      accessible={false}
      recyclingKey={imageUri}
      onError={() => setFailedUri(imageUri)}
      style={photoStyle ?? {width: size, height: size, borderRadius: size / 4}}
    />
  );
};
