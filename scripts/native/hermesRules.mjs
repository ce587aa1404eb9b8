// Jest and the preview run on V8, so a built-in that Hermes lacks would otherwise fail only on a phone. The baseline
// is the `lib` list of @react-native/typescript-config plus the globals that React Native installs. The type check
// alone cannot enforce it, because a dependency's declarations can reference newer libraries or the DOM.

const message = 'Hermes and React Native do not guarantee this API on both platforms.';

const UNSUPPORTED_GLOBALS = [
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'ReadableStream',
  'SharedArrayBuffer',
  'Temporal',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'structuredClone',
  'window',
];

const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Response: ['json'],
  URL: ['canParse', 'parse'],
};

const UNSUPPORTED_METHODS = [
  'findLast',
  'findLastIndex',
  'formatRange',
  'formatToParts',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'isWellFormed',
  'symmetricDifference',
  'throwIfAborted',
  'toReversed',
  'toSorted',
  'toSpliced',
  'toWellFormed',
];

export const hermesRules = {
  'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS.map(name => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...UNSUPPORTED_GLOBALS.map(property => ({ object: 'globalThis', property, message })),
    ...UNSUPPORTED_METHODS.map(property => ({ property, message })),
    ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
  ],
};
