import type { ApiSchemas } from './api';
import type { LocalRecipe } from './recipe';

/** A date without a time or time zone, formatted as `yyyy-MM-dd`. */
export type CalendarDate = string;

export type PlanEntry = ApiSchemas['PlanEntry'];

export interface PlanEntryWithRecipe extends PlanEntry {
  recipe: LocalRecipe;
}

export interface PlanWeek {
  /** Null selects the personal plan. */
  householdId: string | null;
  /** A Monday. */
  startDate: CalendarDate;
}

export interface PlanDay {
  date: CalendarDate;
  entries: PlanEntryWithRecipe[];
}
