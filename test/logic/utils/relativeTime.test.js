import { DateTime, Settings } from 'luxon';
import {
  formatRelativeDate,
  formatShortDate,
  formatTimeAgo,
  formatTimestamp,
} from '../../../src/utils/relativeTime';

const getNow = () => DateTime.fromISO('2027-04-12T10:00');

afterEach(() => {
  Settings.defaultZone = 'system';
});

test.each([
  ['2027-04-12T10:02', 'just now'],
  ['2027-04-12T09:50', '10 min ago'],
  ['2027-04-12T06:30', '3 hr ago'],
  ['2027-04-11T23:00', 'yesterday'],
  ['2027-04-08T12:00', '4 days ago'],
  ['2027-04-02T12:00', 'Apr 2'],
  ['2026-11-20T12:00', 'Nov 20, 2026'],
])('formatTimeAgo formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, getNow())).toBe(expectedText);
});

test.each([
  ['2027-04-12T09:12', 'Today, 9:12 AM'],
  ['2027-04-11T16:30', 'Yesterday, 4:30 PM'],
  ['2027-04-02T12:00', 'Apr 2'],
])('formatTimestamp formats %s as "%s"', (timestamp, expectedText) => {
  expect(formatTimestamp(timestamp, getNow())).toBe(expectedText);
});

test('formatRelativeDate counts calendar days across a daylight saving change', () => {
  Settings.defaultZone = 'America/Los_Angeles';

  expect(formatRelativeDate('2027-03-15', '2027-03-12')).toBe('in 3 days');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'formatShortDate keeps the calendar date in %s',
  timeZone => {
    Settings.defaultZone = timeZone;

    expect(formatShortDate('2027-03-15', getNow())).toBe('Mar 15');
  },
);
