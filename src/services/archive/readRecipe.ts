import { str as computeCrc32 } from 'crc-32';
import {
  archivedContentSchema,
  exportExtensionSchema,
  FORMAT_VERSION,
  type ArchivedContent,
  type ExportExtension,
} from '../../schemas/archive';
import type { SkipReason } from '../../types/archive';
import { deriveId } from '../../utils/ids';
import { LIMITS } from '../../utils/limits';
import { ArchiveError } from './archiveError';
import { convertRecipe } from './convertRecipe';
import { isJsonObject, readFirstText, type JsonObject } from './jsonValues';
import { readCreationTime } from './recipeDetails';
import { readIngredientLines, readStepLines } from './recipeLines';

export interface ReadOptions {
  userId: string;
  /** Applies to a recipe whose language is neither declared nor detected. */
  defaultLanguage: string;
}

export interface ArchivedRecipe {
  /** Equal on all devices of the importing account, so that their imports converge. */
  id: string;
  content: ArchivedContent;
  createdAt: string | null;
  /** The exported record, or null for another app's recipe. */
  origin: Pick<ExportExtension, 'id' | 'scope'> | null;
}

const DEFAULT_TITLE = 'Untitled recipe';
/** A longer recipe exceeds the limits, so it is rejected without parsing it. */
const MAX_TEXT_LENGTH = 2 * LIMITS.stepCount * LIMITS.stepTextLength;

/** Returns the recipe that `node` describes, or the reason to skip it. */
export function readRecipe(node: JsonObject, options: ReadOptions): ArchivedRecipe | SkipReason {
  return isJsonObject(node.tellspoon)
    ? readExportedRecipe(node, node.tellspoon, options)
    : readExternalRecipe(node, options);
}

function readExportedRecipe(
  node: JsonObject,
  extension: JsonObject,
  { userId }: ReadOptions
): ArchivedRecipe | SkipReason {
  if (typeof extension.version === 'number' && extension.version > FORMAT_VERSION) {
    throw new ArchiveError('newerVersion', `Format version ${extension.version} is unsupported.`);
  }
  const { data } = exportExtensionSchema.safeParse(extension);
  if (!data) return 'unreadable';

  // Ids are global on the server, so only a recipe that returns to its own scope keeps its id.
  const isSameScope = data.scope === 'personal' && data.ownerId === userId;
  return {
    id: isSameScope ? data.id : deriveId(userId, 'import', data.id),
    content: data.content,
    createdAt: readCreationTime(node),
    origin: { id: data.id, scope: data.scope },
  };
}

function readExternalRecipe(
  node: JsonObject,
  { userId, defaultLanguage }: ReadOptions
): ArchivedRecipe | SkipReason {
  const text = {
    title: readFirstText(node.name, node.headline) || DEFAULT_TITLE,
    ingredientLines: readIngredientLines(node),
    stepLines: readStepLines(node),
  };
  if (text.ingredientLines.length + text.stepLines.length === 0) return 'empty';
  const serializedText = JSON.stringify(text);
  if (serializedText.length > MAX_TEXT_LENGTH) return 'tooLong';

  const { data } = archivedContentSchema.safeParse(convertRecipe(node, text, defaultLanguage));
  if (!data) return 'tooLong';

  // `deriveId` takes short ASCII parts. One CRC-32 alone could collide in a large cookbook.
  const checksums = [text.title, serializedText].map((part) => String(computeCrc32(part)));
  return {
    id: deriveId(userId, 'import', ...checksums),
    content: data,
    createdAt: readCreationTime(node),
    origin: null,
  };
}
