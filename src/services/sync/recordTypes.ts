import type { RecordTypeName } from '../../types/sync';
import { recipeRecordType } from '../recipes/recipeRecordType';
import type { RecordType } from './recordType';

export const RECORD_TYPES: RecordType[] = [recipeRecordType];

export function getRecordType(name: RecordTypeName): RecordType {
  const recordType = RECORD_TYPES.find((candidate) => candidate.name === name);
  if (recordType === undefined) {
    throw new Error(`Record type "${name}" is not in RECORD_TYPES.`);
  }
  return recordType;
}
