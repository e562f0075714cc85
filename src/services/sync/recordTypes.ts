import type { RecordTypeName } from '../../types/sync';
import { planRecordType } from '../plans/planRecordType';
import { recipeRecordType } from '../recipes/recipeRecordType';
import { shoppingRecordType } from '../shopping/shoppingRecordType';
import type { RecordType } from './recordType';

export const RECORD_TYPES: RecordType[] = [recipeRecordType, planRecordType, shoppingRecordType];

export function getRecordType(name: RecordTypeName): RecordType {
  const recordType = RECORD_TYPES.find((candidate) => candidate.name === name);
  if (recordType === undefined) {
    throw new Error(`Record type "${name}" is not in RECORD_TYPES.`);
  }
  return recordType;
}
