import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { createThemedStyles, MAX_FONT_SCALE, radius, useColors } from '../../theme';
import { showToast } from '../../utils/toast';
import { ActionSheet, Icon, Text, Touchable, type SheetAction } from '../ui';

const PHOTO_SIZE = 76;

export function PhotoField({ savedPhoto }: { savedPhoto: ImageSource | null }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value: photoChange, onChange } = useController<RecipeFormValues, 'photoChange'>({
    name: 'photoChange',
  }).field;
  const { isPicking, pickPhoto } = usePhotoPicker((uri) => onChange({ uri }));
  const pickedPhoto = photoChange?.uri ? { uri: photoChange.uri } : null;
  const photo = photoChange ? pickedPhoto : savedPhoto;

  // The system can purge the cached photo of an old draft.
  function handleLoadError(): void {
    if (!pickedPhoto) return;
    onChange(null);
    showToast('That photo is no longer available. Please add it again.', { tone: 'info' });
  }

  const actions: SheetAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => pickPhoto('camera') },
    { label: 'Choose from library', icon: 'images-outline', onPress: () => pickPhoto('library') },
  ];
  if (photo) {
    actions.push({
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onChange(savedPhoto ? { uri: null } : null),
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
        {photo && !isPicking && (
          <Image source={photo} onError={handleLoadError} style={StyleSheet.absoluteFill} />
        )}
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
