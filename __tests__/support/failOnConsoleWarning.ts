import { format } from 'node:util';

/** Deprecation notices that libraries print as they load. */
const LIBRARY_NOTICES = [
  // @react-navigation/stack
  /^InteractionManager has been deprecated/,
];

const warnings: string[] = [];

function recordWarning(...args: unknown[]) {
  const message = format(...args);
  if (!LIBRARY_NOTICES.some(notice => notice.test(message))) {
    warnings.push(message);
  }
}

console.warn = recordWarning;
console.error = recordWarning;

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
