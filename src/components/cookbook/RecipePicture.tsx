import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTints } from '../../theme';
import { selectByHash } from '../../utils/selectByHash';
import { LineDrawing, type Drawing } from '../ui';
import { RECIPE_DRAWINGS } from './recipeDrawings';

interface RecipePictureProps extends Pick<ImageProps, 'cachePolicy' | 'placeholder'> {
  recipeId: string;
  source: ImageSource | null;
  style: StyleProp<ViewStyle>;
}

/** The photo over a drawing, which stays visible while the photo loads or if it is unavailable. */
export function RecipePicture({
  recipeId,
  source,
  style,
  ...imageProps
}: RecipePictureProps): ReactElement {
  const backgroundColor = selectByHash(Object.values(useTints()), recipeId);
  const drawing = selectByHash<Drawing>(Object.values(RECIPE_DRAWINGS), recipeId);
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor }, style]}>
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <LineDrawing drawing={drawing} size="84%" />
      </View>
      {source && (
        <Image
          testID="recipe-photo"
          source={source}
          recyclingKey={recipeId}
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
