import fc from 'fast-check';
import { formatInches, formatLength, parseLength } from '../../src';
import { assertProperty } from '../support/assertProperty';

describe('parseLength', () => {
  test.each([
    ['96', 96],
    ['96"', 96],
    ['96 in.', 96],
    ["8'", 96],
    ['8 FT', 96],
    ['8.5 feet', 102],
    [`8'6"`, 102],
    ["8' 6", 102],
    ["8'6''", 102],
    [`10'6"`, 126],
    [`10'-6"`, 126],
    ['10’6”', 126],
    ['8 ft 6 1/2 in', 102.5],
    ['30-1/2"', 30.5],
    ['30⅝″', 30.625],
    ['30-½', 30.5],
    ['30 - 1/2', 30.5],
    ['30 5⁄8', 30.625],
    ['8 feet and 6 inches', 102],
    ['8`6"', 102],
    ['2.4 m', 94.488],
    ['2,4 m', 94.488],
    ['2.4 meters', 94.488],
    ['244 centimetres', 96.063],
    ['2440 millimeters', 96.063],
    ['244cm', 96.063],
  ])('reads %s as %d inches', (text, expectedIn) => {
    expect(parseLength(text)).toBeCloseTo(expectedIn);
  });

  test.each(['', ' ', 'abc', '-5', '8 6', '1/0', '1e3', '8.5.1', `6"8'`, "'", '8 yards'])(
    'returns null for %j',
    text => {
      expect(parseLength(text)).toBeNull();
    },
  );

  test.each(['301/2', `8'61/2"`])('returns null for %s, whose fraction lacks its space', text => {
    expect(parseLength(text)).toBeNull();
  });

  test.each(['8,6', '2,400 mm'])('returns null for %s, whose comma is ambiguous', text => {
    expect(parseLength(text)).toBeNull();
  });

  test.each([
    ['10', 120],
    ['20', 240],
    ['21', 21],
    ['10"', 10],
  ])('reads %s as %d inches when maxBareFeet is 20', (text, expectedIn) => {
    expect(parseLength(text, { maxBareFeet: 20 })).toBe(expectedIn);
  });

  test.each([formatLength, formatInches])('reads back any length that %p prints', format => {
    assertProperty(
      fc.property(fc.nat(240 * 16), sixteenthCount => {
        expect(parseLength(format(sixteenthCount / 16))).toBe(sixteenthCount / 16);
      }),
    );
  });
});

test.each([
  [102, '8′6″'],
  [96, '8′'],
  [6, '6″'],
  [95.99, '8′'],
  [102.5, '8′6½″'],
  [-1, '-1″'],
  [-13, '-1′1″'],
])('formatLength prints %d as %s', (inches, expectedText) => {
  expect(formatLength(inches)).toBe(expectedText);
});

test.each([
  [0, '0″'],
  [0.5, '½″'],
  [30.625, '30⅝″'],
  [24.3125, '24 5/16″'],
  [32.99, '33″'],
  [-0.5, '-½″'],
])('formatInches prints %d as %s', (inches, expectedText) => {
  expect(formatInches(inches)).toBe(expectedText);
});
