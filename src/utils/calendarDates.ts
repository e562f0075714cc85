import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { CalendarDate } from '../types/plan';

// Dates are parsed and formatted in local time. `new Date('2027-02-10')` would be midnight in UTC,
// which is 9 February in the Americas.

const DATE_PATTERNS = {
  full: 'EEEE d MMMM',
  weekday: 'EEEE',
  weekdayAndDay: 'EEEE d',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
  dayAndMonth: 'd MMM',
};

const WEEK_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'Last week',
  0: 'This week',
  1: 'Next week',
};

export function getCalendarDate(time: Date): CalendarDate {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the Monday on or before `date`, in every locale. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return getCalendarDate(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(startDate: CalendarDate): CalendarDate {
  return addCalendarDays(startDate, daysInWeek - 1);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(addDays(parseISO(date), dayCount));
}

export function listWeekDates(startDate: CalendarDate): CalendarDate[] {
  return Array.from({ length: daysInWeek }, (_, index) => addCalendarDays(startDate, index));
}

export function formatDate(date: CalendarDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[pattern]);
}

/** Returns "8 – 14 Mar", or "29 Mar – 4 Apr" for a week that spans two months. */
export function formatWeekRange(startDate: CalendarDate): string {
  const endDate = getWeekEnd(startDate);
  const isInOneMonth = isSameMonth(parseISO(startDate), parseISO(endDate));
  const startText = formatDate(startDate, isInOneMonth ? 'dayOfMonth' : 'dayAndMonth');
  return `${startText} – ${formatDate(endDate, 'dayAndMonth')}`;
}

export function formatRelativeWeek(startDate: CalendarDate, today: CalendarDate): string {
  const offset = differenceInCalendarISOWeeks(parseISO(startDate), parseISO(today));
  return (
    WEEK_NAMES_BY_OFFSET[offset] ?? (offset > 0 ? `In ${offset} weeks` : `${-offset} weeks ago`)
  );
}
