import { buildUserText } from '../../src/documents/pdf/userText';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const HEBREW_STREET_WORDS = ['רחוב', 'הרצל'];

test.each([
  ['NotoSansArabic', 'محمد'],
  ['NotoSansHebrew', 'דוד'],
  ['NotoSansDevanagari', 'प्रिया'],
  ['NotoSansThai', 'ใจดี'],
  ['NotoSansLao', 'ສົມສັກ'],
  ['NotoSansKhmer', 'ចាន់ថា'],
  ['NotoSansBengali', 'রবীন্দ্রনাথ'],
  ['NotoSansGujarati', 'પ્રિયા'],
  ['NotoSansGurmukhi', 'ਗੁਰਪ੍ਰੀਤ'],
  ['NotoSansKannada', 'ಕೃಷ್ಣ'],
  ['NotoSansMalayalam', 'കൃഷ്ണൻ'],
  ['NotoSansMyanmar', 'မြန်မာ'],
  ['NotoSansOriya', 'କୃଷ୍ଣ'],
  ['NotoSansSinhala', 'කොළඹ'],
  ['NotoSansTamil', 'முருகன்'],
  ['NotoSansTelugu', 'రెడ్డి'],
  ['NotoEmoji', '👩🏽‍🍳'],
  ['NotoEmoji', '1️⃣'],
])('uses %s for the whole of %s', (font, text) => {
  expect(buildUserText(text).text).toEqual([{ text, font }]);
});

test.each([
  ['space', ' ', NO_BREAK_SPACE],
  ['hyphen', '-', `-${WORD_JOINER}`],
])('allows no line break at a %s in a right-to-left phrase', (_name, separator, expectedSeparator) => {
  expect(buildUserText(HEBREW_STREET_WORDS.join(separator)).text).toMatchObject([
    { text: HEBREW_STREET_WORDS.join(expectedSeparator) },
  ]);
});

test('reverses a number in a right-to-left phrase, which the font engine reverses again', () => {
  expect(buildUserText([...HEBREW_STREET_WORDS, '125'].join(' ')).text).toMatchObject([
    { text: [...HEBREW_STREET_WORDS, '521'].join(NO_BREAK_SPACE) },
  ]);
});

test('leaves the Latin text around a right-to-left phrase unchanged', () => {
  expect(buildUserText(`18 ${HEBREW_STREET_WORDS[1]} Court 25`).text).toMatchObject([
    { text: '18 ', font: 'Inter' },
    { font: 'NotoSansHebrew' },
    { text: ' Court 25', font: 'Inter' },
  ]);
});

test('keeps a script that no font has, in a font that draws boxes for it', () => {
  expect(buildUserText('ᏣᎳᎩ').text).toEqual([{ text: 'ᏣᎳᎩ', font: 'NotoSans' }]);
});

test('drops the carriage return of a pasted line break', () => {
  expect(buildUserText('Gate\r\ncode').text).toEqual([{ text: 'Gate\ncode', font: 'Inter' }]);
});
