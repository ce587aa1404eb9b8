import { assertReleaseApiUrl } from '../../scripts/native/assertReleaseApiUrl';
import { findBundleViolations, type BundleReport } from '../../scripts/native/bundleRules';

function buildBundleReport(overrides: Partial<BundleReport> = {}): BundleReport {
  return { sourcePaths: ['index.js'], bytecodeBytes: 10_000_000, assetBytes: 8_000_000, ...overrides };
}

test.each(['https://api.example.com', 'https://api.example.com:8443'])(
  'a release accepts the API address %s',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  },
);

test.each([undefined, '', 'https://', 'api.example.com', 'http://api.example.com', 'https://api.example.com/'])(
  'a release rejects the API address %j and names the variable',
  apiUrl => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('accepts a bundle at the size limits', () => {
  expect(findBundleViolations(buildBundleReport())).toEqual([]);
});

test("accepts a dependency's own dev directory", () => {
  expect(findBundleViolations(buildBundleReport({ sourcePaths: ['node_modules/expo/dev/index.js'] }))).toEqual([]);
});

test.each([
  [{ sourcePaths: ['dev/fakes/billing.ts'] }, 'dev/fakes/billing.ts must not be in a release bundle'],
  [{ sourcePaths: ['server/src/config.ts'] }, 'server/src/config.ts must not be in a release bundle'],
  [{ bytecodeBytes: 10_010_000 }, 'Bytecode is 10.01 MB, over 10.00 MB'],
  [{ assetBytes: 8_010_000 }, 'Assets are 8.01 MB, over 8.00 MB'],
])('rejects a bundle with %j', (overrides, expectedViolation) => {
  expect(findBundleViolations(buildBundleReport(overrides))).toEqual([expectedViolation]);
});
