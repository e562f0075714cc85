import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PhotoOrigin } from '../../services/device/photoPicker';
import { importPhotoFile } from '../../services/photos/photoFiles';
import { showToast } from '../../utils/toast';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export interface PhotoPickerControls {
  isPicking: boolean;
  pickPhoto: (origin: PhotoOrigin) => void;
}

/**
 * Stores a picked photo in the account's photo directory, which the system does not purge. On mount,
 * also offers a photo that was picked just before Android closed the app.
 */
export function usePhotoPicker(onPick: (fileName: string) => void): PhotoPickerControls {
  const { dialogs, photoPicker, systemSettings } = useServices();
  const { photoDirectory } = useSession();

  async function pickWithPermission(origin: PhotoOrigin): Promise<string | null> {
    if (origin === 'library' || (await photoPicker.requestCameraPermission())) {
      return photoPicker.pickPhoto(origin);
    }
    const shouldOpenSettings = await dialogs.requestConfirmation({
      title: 'The camera is turned off',
      message:
        'Allow Tellspoon to use the camera in Settings, or choose a photo from your library.',
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) await systemSettings.openAppSettings();
    return null;
  }

  async function recoverPhoto(): Promise<string | null> {
    const uri = await photoPicker.recoverPhoto();
    if (uri === null) return null;
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Use your last photo?',
      message: 'Your phone closed Tellspoon while you were adding it.',
      confirmLabel: 'Use photo',
    });
    return isConfirmed ? uri : null;
  }

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(origin: PhotoOrigin | 'recovery') {
      const uri = await (origin === 'recovery' ? recoverPhoto() : pickWithPermission(origin));
      if (uri !== null) onPick(await importPhotoFile(photoDirectory, uri));
    },
    onError: () => showToast('That photo couldn’t be added. Try another one.', { tone: 'error' }),
  });

  useEffect(() => mutate('recovery'), [mutate]);

  return { isPicking: isPending && variables !== 'recovery', pickPhoto: mutate };
}
