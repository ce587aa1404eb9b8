import { readFileSync } from 'node:fs';
import { parseConfig, serverConfigSchema } from '../src/config';
import { productionConfigSchema } from '../src/productionConfig';

const REQUIRED_VARIABLES = {
  SUPPORT_EMAIL: 'support@example.com',
  DATABASE_URL: 'postgres://localhost/patiowright',
  SIGNING_SECRET: 's'.repeat(32),
  MANUFACTURER_EMAIL: 'orders@example.com',
  MANUFACTURER_PHONE: '(800) 555-0126',
  AI_PROVIDER_NAME: 'Example AI',
};

test('optional variables have defaults', () => {
  expect(parseConfig(serverConfigSchema, REQUIRED_VARIABLES)).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('the error names every missing variable', () => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(/DATABASE_URL is not set\s+SIGNING_SECRET is not set/);
});

test('a blank variable counts as unset', () => {
  expect(() => parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, DATABASE_URL: ' ' })).toThrow(
    'DATABASE_URL is not set',
  );
});

test('the error names an invalid variable without printing its value', () => {
  const parseShortSecret = () =>
    parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, SIGNING_SECRET: 'short-value' });

  expect(parseShortSecret).toThrow('SIGNING_SECRET is invalid');
  expect(parseShortSecret).not.toThrow('short-value');
});

test.each(['.env.example', 'docs/deployment.md'])('%s names every production variable', path => {
  const words = readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8').split(/\W+/);

  const missingNames = Object.keys(productionConfigSchema.shape).filter(name => !words.includes(name));

  expect(missingNames).toEqual([]);
});
