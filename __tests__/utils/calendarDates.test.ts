import {
  addCalendarDays,
  formatDate,
  formatRelativeWeek,
  formatWeekRange,
  getCalendarDate,
  getWeekStart,
  listWeekDates,
} from '../../src/utils/calendarDates';

// Jest gives each test file a copy of `process.env`, in which TZ has no effect.
const { env } = process.getBuiltinModule('process');
const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = SYSTEM_TIME_ZONE;
});

it.each([
  ['Europe/Madrid', '2027-02-10'],
  ['America/Lima', '2027-02-09'],
])('takes the date of an instant from the local clock in %s', (timeZone, expectedDate) => {
  env.TZ = timeZone;

  expect(getCalendarDate(new Date('2027-02-09T23:30:00Z'))).toBe(expectedDate);
});

it.each(['Europe/Madrid', 'America/Lima', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'shows 2027-02-10 as Wednesday 10 February in %s',
  (timeZone) => {
    env.TZ = timeZone;

    expect(formatDate('2027-02-10', 'full')).toBe('Wednesday 10 February');
  }
);

// Havana's clocks change at midnight, so that Sunday has no 00:00.
describe.each(['America/New_York', 'America/Havana'])(
  'when the clocks change in %s',
  (timeZone) => {
    beforeEach(() => {
      env.TZ = timeZone;
    });

    it('ends the week of 8 March with Sunday 14 March, once', () => {
      expect(listWeekDates(getWeekStart('2027-03-14'))).toEqual(
        ['08', '09', '10', '11', '12', '13', '14'].map((day) => `2027-03-${day}`)
      );
    });

    it.each([
      ['2027-03-15', -7, '2027-03-08'],
      ['2027-11-01', 7, '2027-11-08'],
    ])('steps from Monday %s by %d days to Monday %s', (date, dayCount, expectedDate) => {
      expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
    });
  }
);

it.each([
  ['2027-03-08', '8 – 14 Mar'],
  ['2026-12-28', '28 Dec – 3 Jan'],
])('formats the week of %s as %s', (startDate, expectedText) => {
  expect(formatWeekRange(startDate)).toBe(expectedText);
});

it.each([
  ['2026-12-14', '2 weeks ago'],
  ['2026-12-21', 'Last week'],
  ['2026-12-28', 'This week'],
  ['2027-01-04', 'Next week'],
  ['2027-01-18', 'In 3 weeks'],
])('calls the week of %s "%s" on Sunday 3 January', (startDate, expectedText) => {
  expect(formatRelativeWeek(startDate, '2027-01-03')).toBe(expectedText);
});
