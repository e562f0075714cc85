import type { ApiSchemas } from './api';

export type User = ApiSchemas['UserResponse'];

export type HouseholdSummary = ApiSchemas['HouseholdSummary'];

export interface Account {
  user: User;
  household: HouseholdSummary | null;
}
