import { formatDate, timeZoneSchema } from '../../src';

test.each([
  ['America/Los_Angeles', 'Jan 7, 2027'],
  ['UTC', 'Jan 8, 2027'],
])('formatDate prints the calendar date in %s', (timeZone, expectedDate) => {
  expect(formatDate('2027-01-08T02:30:00Z', timeZone)).toBe(expectedDate);
});

test('timeZoneSchema rejects an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('America/Nowhere').success).toBe(false);
});
