import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhotoPicker } from '../../src/services/device/photoPicker';

interface FakePhotoPickerState {
  isCameraAllowed: boolean;
  /** The result of `pickPhoto`. Null simulates a cancellation. */
  photoUri: string | null;
  /** The result of the next `recoverPhoto`. */
  pendingPhotoUri: string | null;
}

export interface FakePhotoPicker extends PhotoPicker {
  store: StoreApi<FakePhotoPickerState>;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const store = createStore<FakePhotoPickerState>(() => ({
    isCameraAllowed: true,
    photoUri: null,
    pendingPhotoUri: null,
  }));

  return {
    store,
    requestCameraPermission: async () => store.getState().isCameraAllowed,
    pickPhoto: async () => store.getState().photoUri,
    async recoverPhoto() {
      const { pendingPhotoUri } = store.getState();
      store.setState({ pendingPhotoUri: null });
      return pendingPhotoUri;
    },
  };
}
