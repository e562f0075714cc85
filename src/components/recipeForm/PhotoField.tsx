import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PhotoPickerControls } from '../../hooks/recipeForm/usePhotoPicker';
import { useSession } from '../../hooks/useSession';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { createThemedStyles, MAX_FONT_SCALE, radius, useColors } from '../../theme';
import { ActionSheet, Icon, Text, Touchable, type SheetAction } from '../ui';

export interface PhotoFieldProps extends PhotoPickerControls {
  savedPhoto: ImageSource | null;
}

const PHOTO_SIZE = 76;

export function PhotoField({ savedPhoto, isPicking, pickPhoto }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { photoDirectory } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: photoChange, onChange } = useController<RecipeFormValues, 'photoChange'>({
    name: 'photoChange',
  }).field;
  const pickedPhotoUri = photoChange?.fileName
    ? photoDirectory.getFileUri(photoChange.fileName)
    : null;
  const photo = photoChange ? pickedPhotoUri : savedPhoto;

  const actions: SheetAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto('camera') },
    { label: 'Choose from library', icon: 'images-outline', onPress: () => pickPhoto('library') },
  ];
  if (photo) {
    actions.push({
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange(savedPhoto ? { fileName: null } : null),
    });
  }

  return (
    <>
      <Touchable
        aria-label={photo ? 'Change photo' : 'Add photo'}
        aria-busy={isPicking}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, !photo && styles.emptyTile]}
      >
        {isPicking ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          <Icon name="camera-outline" size={26} />
        )}
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          Photo
        </Text>
        {photo && !isPicking && <Image source={photo} style={StyleSheet.absoluteFill} />}
      </Touchable>
      <ActionSheet
        title="Photo"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={actions}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: colors.outline,
    },
    emptyTile: { borderStyle: 'dashed' },
  })
);
