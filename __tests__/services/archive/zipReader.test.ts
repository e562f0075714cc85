import { createMemoryInputFile } from '../../../dev/standIns/archiveFiles';
import { ArchiveError } from '../../../src/services/archive/archiveError';
import { listZipEntries } from '../../../src/services/archive/zipReader';
import { createZipWriter } from '../../../src/services/archive/zipWriter';
import { buildZip, PHOTO_BYTES } from '../../support/archiveFactories';

const ZIP64_BASE64 =
  'UEsDBC0AAAAAAJA5KF4YpFW+//////////8FABQAYS5qcGcBABAADQAAAAAAAAANAAAAAAAAAHBob3RvIGNvbnRlbnRQSwECHgMtAAAAAACQOSheGKRVvg0AAAD/////BQAMAAAAAAABAAAApIEAAAAAYS5qcGcBAAgADQAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAABEAAAAAAAAAFBLBgcAAAAAgwAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==';

async function readEntryTexts(zip: Uint8Array) {
  const entries = await listZipEntries(createMemoryInputFile('a.zip', zip));
  return Promise.all(
    entries.map(async (entry) => Buffer.from(await entry.readContent()).toString())
  );
}

it('reads a ZIP64 file', async () => {
  expect(await readEntryTexts(Buffer.from(ZIP64_BASE64, 'base64'))).toEqual(['photo content']);
});

it('reads a streamed entry that contains zip signatures', async () => {
  const text = 'PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 '.repeat(10_000);
  const chunks = [];
  const writer = createZipWriter({ appendBytes: (bytes) => chunks.push(bytes) });
  writer.addEntry('a.jpg', Buffer.from(text), { level: 0 });
  writer.finish();

  expect(await readEntryTexts(Buffer.concat(chunks))).toEqual([text]);
});

it.each([0, 6] as const)(
  'never returns altered content if a byte is corrupt (level %d)',
  async (level) => {
    const zip = buildZip({ 'a.jpg': PHOTO_BYTES }, level);

    for (const index of zip.keys()) {
      const corruptZip = Buffer.from(zip);
      corruptZip[index] ^= 0xff;

      await readEntryTexts(corruptZip).then(
        (texts) => expect(texts).toEqual(['photo content']),
        (error) => expect(error).toBeInstanceOf(ArchiveError)
      );
    }
  }
);
