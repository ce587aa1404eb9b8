import { formatFileName } from '../../src/documents/documentNames';

test.each([
  ['Deck / bar', 'Deck-bar.pdf'],
  ['Grill ❤️ corner', 'Grill-corner.pdf'],
  ['प्रिया शर्मा', 'प्रिया-शर्मा.pdf'],
  ['ครัวบ้าน', 'ครัวบ้าน.pdf'],
])('names the file of "%s" %s', (title, expectedFileName) => {
  expect(formatFileName(title)).toBe(expectedFileName);
});
