import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTints } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { selectByHash } from '../../utils/selectByHash';
import { LineDrawing } from '../ui';
import { selectRecipeDrawing } from './drawings/selectRecipeDrawing';

export interface RecipePictureProps extends Pick<ImageProps, 'cachePolicy' | 'placeholder'> {
  recipe: Pick<Recipe, 'id' | 'title' | 'language'>;
  source: ImageSource | null;
  style: StyleProp<ViewStyle>;
}

/** The photo over a drawing, which stays visible while the photo loads or if it is unavailable. */
export function RecipePicture({
  recipe,
  source,
  style,
  ...imageProps
}: RecipePictureProps): ReactElement {
  const backgroundColor = selectByHash(Object.values(useTints()), recipe.id);
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <LineDrawing drawing={selectRecipeDrawing(recipe)} size="84%" />
      </View>
      {source && (
        <Image
          testID="recipe-photo"
          source={source}
          recyclingKey={recipe.id}
          placeholderContentFit="cover"
          transition={150}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  drawing: { alignItems: 'center', justifyContent: 'center' },
});
