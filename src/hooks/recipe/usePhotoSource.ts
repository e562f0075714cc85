import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { getAuthorizationHeaders } from '../../services/api/client';
import type { LocalPhoto, Recipe } from '../../types/recipe';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

/** Prefers the file on this device. expo-image caches a downloaded photo by its immutable URI. */
export function usePhotoSource(
  { photoKey, localPhoto }: Pick<Recipe, 'photoKey'> & { localPhoto?: LocalPhoto | null },
  size: 'thumbnail' | 'full'
): ImageSource | null {
  const { apiUrl } = useServices();
  const { token, photoDirectory } = useSession();
  const fileName = localPhoto?.fileName;

  // expo-image reloads the photo when it receives a new source object.
  return useMemo(() => {
    if (fileName !== undefined) return { uri: photoDirectory.getFileUri(fileName) };
    if (photoKey === null) return null;
    return {
      uri: `${apiUrl}/photos/${photoKey}${size === 'thumbnail' ? '/thumbnail' : ''}`,
      headers: getAuthorizationHeaders(token),
    };
  }, [apiUrl, fileName, photoDirectory, photoKey, size, token]);
}
