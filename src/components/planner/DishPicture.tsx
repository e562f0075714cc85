import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import type { RecipeSummary } from '../../types/recipe';
import { RecipePicture } from '../cookbook/RecipePicture';

interface DishPictureProps {
  recipe: RecipeSummary;
  style: StyleProp<ViewStyle>;
}

export function DishPicture({ recipe, style }: DishPictureProps): ReactElement {
  const source = usePhotoSource(recipe, 'thumbnail');
  return <RecipePicture recipe={recipe} source={source} style={style} />;
}
