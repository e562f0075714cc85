import { photoPicker } from '../../src/services/device/photoPicker';
import type { FakePhotoPicker } from '../standIns/photoPicker';

/** A file chooser stands in for the library and the camera. The device adapter resizes the file. */
export function createBrowserPhotoPicker(standIn: FakePhotoPicker): FakePhotoPicker {
  return { ...standIn, pickPhoto: photoPicker.pickPhoto };
}
