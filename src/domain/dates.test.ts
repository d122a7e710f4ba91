import {
  addDays,
  addMonths,
  countDaysBetween,
  getAge,
  toCalendarDate,
  toLocalNoon,
  validateEntryDate,
} from './dates';

test('an evening west of UTC keeps its local date', () => {
  expect(toCalendarDate(new Date('2026-10-21T00:30:00Z'))).toBe('2026-10-20');
});

test('a calendar date converts to local noon', () => {
  expect(toLocalNoon('2026-03-01')).toEqual(new Date(2026, 2, 1, 12));
});

test.each([
  ['2026-10-31', 4, '2027-02-28'],
  ['2027-10-31', 4, '2028-02-29'],
  ['2027-09-13', -16, '2026-05-13'],
])('%s plus %d months is %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

test('day arithmetic ignores daylight saving changes', () => {
  expect(addDays('2026-11-01', 1)).toBe('2026-11-02');
  expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
});

test.each([
  ['2013-01-09', 14],
  ['2013-01-10', 13],
  [null, null],
])('the age for birth date %s on 2027-01-09 is %s', (birthDate, expectedAge) => {
  expect(getAge(birthDate, '2027-01-09')).toBe(expectedAge);
});

test.each([
  ['2027-01-10', 'futureDate'],
  ['2027-01-09', null],
  ['2013-04-09', null],
  ['2013-04-08', 'beforeBirthDate'],
])('the entry date %s has the error %s', (date, expectedError) => {
  expect(validateEntryDate(date, '2027-01-09', '2013-04-09')).toBe(expectedError);
});
