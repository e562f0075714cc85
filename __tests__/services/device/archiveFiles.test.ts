import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { archiveFiles } from '../../../src/services/device/archiveFiles';
import { encodePhoto } from '../../../src/services/device/photoPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../src/services/device/photoPicker', () => ({ encodePhoto: jest.fn() }));

function mockPickedFile(bytes: number[]) {
  const cachedCopy = new File(Paths.cache, 'copy.zip');
  cachedCopy.write(Uint8Array.from(bytes));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: cachedCopy.uri, name: 'a.zip' }] });
  return cachedCopy;
}

it('returns null if the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await archiveFiles.pickFile()).toBeNull();
});

it('reads a range of the picked file', async () => {
  mockPickedFile([1, 2, 3, 4]);

  const file = await archiveFiles.pickFile();

  expect([...(await file.readBytes(1, 2))]).toEqual([2, 3]);
});

it('deletes the cached copy when the picked file is closed', async () => {
  const cachedCopy = mockPickedFile([1]);

  (await archiveFiles.pickFile()).close();

  expect(cachedCopy.exists).toBe(false);
});

it('appends chunks to a temporary file in order', async () => {
  const file = archiveFiles.createTemporaryFile('a.zip');

  file.appendBytes(Uint8Array.of(1, 2));
  file.appendBytes(Uint8Array.of(3));

  expect([...(await new File(file.getUri()).bytes())]).toEqual([1, 2, 3]);
});

it('deletes an earlier export with the temporary files', () => {
  const file = archiveFiles.createTemporaryFile('a.zip');

  archiveFiles.deleteTemporaryFiles();

  expect(new File(file.getUri()).exists).toBe(false);
});

it('deletes the temporary file of a photo that cannot be decoded', async () => {
  jest.mocked(encodePhoto).mockRejectedValue(new Error('Decoding failed.'));

  await expect(archiveFiles.convertPhoto(Uint8Array.of(1))).rejects.toThrow('Decoding failed.');

  expect(new File(jest.mocked(encodePhoto).mock.calls[0][0]).exists).toBe(false);
});
