import { createNameSchema, createOptionalSchema, emailSchema, phoneSchema } from '../../src';

const nameSchema = createNameSchema('Enter a name.');

test.each(['Nguyễn Thị Ánh', 'Ольга Петрова', '山田 太郎', 'Pool bar 🔥', 'a'.repeat(120)])(
  'accepts the name %s',
  name => {
    expect(nameSchema.parse(` ${name} `)).toBe(name);
  },
);

test.each([
  ['only spaces', '  '],
  ['121 characters', 'a'.repeat(121)],
  ['a NUL character', 'a\0b'],
  ['an unpaired surrogate', 'Pool bar \ud83d'],
])('rejects a name with %s', (_description, name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('trims and lowercases an email address', () => {
  expect(emailSchema.parse(' Pat.Lee@Example.com ')).toBe('pat.lee@example.com');
});

test.each(['555-0134', '(512) 555-0134', '+1 512.555.0134', '512 555 0134 ext. 12'])(
  'accepts the phone number %s',
  phone => {
    expect(phoneSchema.parse(phone)).toBe(phone);
  },
);

test.each(['555', 'call the office'])('rejects the phone number %s', phone => {
  expect(phoneSchema.safeParse(phone).success).toBe(false);
});

test.each([' ', null, undefined])('parses the optional value %p to null', value => {
  expect(createOptionalSchema(emailSchema).parse(value)).toBeNull();
});
