import type { ReactElement } from 'react';
import { usePhotoSource } from '../../hooks/recipe/usePhotoSource';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { RecipePicture, type RecipePictureProps } from './RecipePicture';

interface RecipeThumbnailProps extends Pick<RecipePictureProps, 'cachePolicy' | 'style'> {
  recipe: Recipe | RecipeSummary;
}

export function RecipeThumbnail(props: RecipeThumbnailProps): ReactElement {
  const source = usePhotoSource(props.recipe, 'thumbnail');
  return <RecipePicture source={source} {...props} />;
}
