import { getDocumentAsync } from 'expo-document-picker';
import type { ArchiveFiles } from '../../src/services/device/archiveFiles';
import { encodePhoto } from '../../src/services/device/photoPicker';

const fileNamesByUrl = new Map<string, string>();

/** Files are object URLs, and a download stands in for the share sheet. */
export const browserArchiveFiles: ArchiveFiles = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    };
  },

  createTemporaryFile(name) {
    const parts: Blob[] = [];
    let url = '';
    return {
      appendBytes: (bytes) => void parts.push(new Blob([bytes.slice()])),
      getUri() {
        url ||= URL.createObjectURL(new Blob(parts));
        fileNamesByUrl.set(url, name);
        return url;
      },
      delete: () => revokeUrl(url),
    };
  },

  deleteTemporaryFiles: () => [...fileNamesByUrl.keys()].forEach(revokeUrl),

  async shareZipFile(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileNamesByUrl.get(url) ?? '';
    link.click();
  },

  async convertPhoto(bytes) {
    const url = URL.createObjectURL(new Blob([bytes.slice()]));
    try {
      return new Uint8Array(await (await fetch(await encodePhoto(url))).arrayBuffer());
    } finally {
      revokeUrl(url);
    }
  },
};

function revokeUrl(url: string): void {
  URL.revokeObjectURL(url);
  fileNamesByUrl.delete(url);
}
