import { getInitials } from '@/utils/text';

test.each([
  ['AM', 'Prof. Dr. Anna Müller'],
  ['JW', 'J. Weber'],
  ['ŁW', 'łukasz wójcik'],
  ['M', 'Mia'],
])('getInitials returns "%s" for "%s"', (expectedInitials, name) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
