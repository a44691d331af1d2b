import { expect, onTestFinished, test, vi } from 'vitest';
import { getDateInZone } from '../../domain/dates.js';

test('caches one format for every capitalization of a time zone', () => {
  getDateInZone('America/Chicago');
  const createFormat = vi.spyOn(Intl, 'DateTimeFormat');
  onTestFinished(() => createFormat.mockRestore());

  getDateInZone('aMeRiCa/chicago');

  expect(createFormat).not.toHaveBeenCalled();
});

test('an unlisted time zone gives the local date', () => {
  expect(getDateInZone('Mars/Olympus', new Date(2027, 2, 15, 23))).toBe(
    '2027-03-15',
  );
});
