import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../../../src/services/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///original.heic' }] };
const ENCODED_URI = 'file:///encoded.jpg';

function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: ENCODED_URI })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it.each([
  [3200, 2400, [[{ width: 1600 }]]],
  [2400, 3200, [[{ height: 1600 }]]],
  [800, 600, []],
])(
  'limits the longer side of a %i×%i photo without enlarging it',
  async (width, height, expectedCalls) => {
    const { context } = mockDecodedImage(width, height);
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(PICKER_RESULT);

    await photoPicker.pickPhoto('library');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  }
);

it('encodes a small camera photo as a new JPEG', async () => {
  const { image } = mockDecodedImage(800, 600);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValueOnce(PICKER_RESULT);

  expect(await photoPicker.pickPhoto('camera')).toBe(ENCODED_URI);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('resolves to null if the user cancels', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('library')).toBeNull();
});

it.each([
  [PICKER_RESULT, ENCODED_URI],
  [{ code: 'E_PICKER', message: 'Failed' }, null],
  [null, null],
])('recovers the pending result %j as %s', async (result, expectedUri) => {
  mockDecodedImage(800, 600);
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(result);

  expect(await photoPicker.recoverPhoto()).toBe(expectedUri);
});
