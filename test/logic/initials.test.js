import { getInitials } from '../../backend/domain/initials';

test.each([
  ['Northfield Landscape Co.', 'NL'],
  ['Tom and Priya Raman', 'TP'],
  ['The Preserve at Muirfield', 'PM'],
  ['élan', 'É'],
])('abbreviates "%s" to %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
