import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { LIMITS } from '../../utils/limits';

export type PhotoOrigin = 'library' | 'camera';

/** Each URI is an upright JPEG in the cache directory, within the size limit and without EXIF data. */
export interface PhotoPicker {
  /** Resolves to whether the permission is granted. The system's library picker needs none. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickPhoto(origin: PhotoOrigin): Promise<string | null>;
  /** Resolves once to the photo that was being picked when Android destroyed the activity. */
  recoverPhoto(): Promise<string | null>;
}

const JPEG_QUALITY = 0.8;

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  async pickPhoto(origin) {
    const launchPicker =
      origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return encodeResult(await launchPicker({ mediaTypes: ['images'] }));
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodeResult(result) : null;
  },
};

async function encodeResult({ assets }: ImagePicker.ImagePickerResult): Promise<string | null> {
  return assets?.[0] ? encodePhoto(assets[0].uri) : null;
}

/** Encodes even a small JPEG again, because that removes its location data. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The dimensions of the decoded image reflect its EXIF orientation.
  const original = await context.renderAsync();
  const longerSide = original.width >= original.height ? 'width' : 'height';
  if (original[longerSide] > LIMITS.photoSidePixels) {
    context.resize({ [longerSide]: LIMITS.photoSidePixels });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((sharedObject) => sharedObject.release());
  return uri;
}
