import { MAX_NAME_LENGTH } from '@patiowright/core';
import { getCopyName } from '../../src/store/designs/getCopyName';

test.each([
  { name: 'Patio', otherNames: [], expected: 'Patio copy' },
  { name: 'Patio', otherNames: ['Patio copy'], expected: 'Patio copy 2' },
  { name: 'Patio copy 2', otherNames: ['Patio copy'], expected: 'Patio copy 3' },
])('names a copy of "$name" "$expected" beside $otherNames', ({ name, otherNames, expected }) => {
  expect(getCopyName(name, [name, ...otherNames])).toBe(expected);
});

test('truncates the name so that the suffix fits the limit', () => {
  const name = ' copy'.padStart(MAX_NAME_LENGTH, 'x');

  expect(getCopyName(name, [name])).toBe(' copy 2'.padStart(MAX_NAME_LENGTH, 'x'));
});

test('does not split an emoji when it truncates the name', () => {
  expect(getCopyName('🔥'.repeat(MAX_NAME_LENGTH / 2), [])).toMatch(/^🔥+ copy$/u);
});
