import type { PhotoOmissionReason } from '../../types/archive';
import { ARCHIVE_LIMITS } from './archiveLimits';
import { readUrls, type JsonObject } from './jsonValues';
import type { ZipEntry } from './zipReader';

export type PhotoSource = Pick<ZipEntry, 'readContent'>;

/** The position of a recipe within the imported file. */
interface RecipeLocation {
  jsonPath: string;
  entriesByPath: Map<string, ZipEntry>;
  isOnlyRecipeInDirectory: boolean;
}

const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp'];
/** Nextcloud Cookbook uses the first, Tandoor the second and Mealie the others. */
const CONVENTIONAL_STEMS = ['full', 'image', 'original', 'images/original'];
const DATA_URL_PREFIX = /^data:image\/\w+;base64,/;
const REMOTE_URL = /^(https?:)?\/\//i;

/** Returns null if the recipe has no photo. A remote URL is never requested. */
export function findPhoto(
  node: JsonObject,
  location: RecipeLocation
): PhotoSource | PhotoOmissionReason | null {
  const urls = readUrls(node.image);
  const entry = listPhotoPaths(urls, location)
    .map((path) => location.entriesByPath.get(path))
    .find(Boolean);
  if (entry) return entry.size <= ARCHIVE_LIMITS.entryBytes ? entry : 'unreadablePhoto';

  const dataUrl = urls.find((url) => DATA_URL_PREFIX.test(url));
  if (dataUrl) return decodeDataUrl(dataUrl);
  if (urls.some((url) => REMOTE_URL.test(url))) return 'remotePhoto';
  // Mealie's `image` is a cache key, which has no extension.
  return urls.some((url) => url.includes('.')) ? 'unreadablePhoto' : null;
}

/** The result is empty or ends with a slash. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function listPhotoPaths(
  urls: string[],
  { jsonPath, isOnlyRecipeInDirectory }: RecipeLocation
): string[] {
  const directoryPath = getDirectoryPath(jsonPath);
  const stems = [
    jsonPath.replace(/\.\w+$/, ''),
    ...(isOnlyRecipeInDirectory ? CONVENTIONAL_STEMS.map((stem) => directoryPath + stem) : []),
  ];
  return [
    ...urls.map((url) => directoryPath + url.replace(/^\.\//, '')),
    ...stems.flatMap((stem) => IMAGE_EXTENSIONS.map((extension) => `${stem}.${extension}`)),
  ];
}

function decodeDataUrl(url: string): PhotoSource | 'unreadablePhoto' {
  try {
    const binary = atob(url.replace(DATA_URL_PREFIX, ''));
    return { readContent: async () => Uint8Array.from(binary, (byte) => byte.charCodeAt(0)) };
  } catch {
    return 'unreadablePhoto';
  }
}
