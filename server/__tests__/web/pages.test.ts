import { DARK_COLORS, LIGHT_COLORS } from '../../../src/constants/colors';
import { setUpTestServer } from '../support/setUpServer';

const PAGE_PATHS = ['/legal/terms', '/legal/privacy', '/account/delete'];
const COLOR_VARIABLE_PATTERN = /--([\w-]+): (#\w+);/g;

const server = setUpTestServer({ environment: { SUPPORT_EMAIL: 'help@example.com' } });

const fetchText = (path: string) => server.requestJson<string>('GET', path);

function parseColorVariables(css: string): Record<string, string> {
  const convertToCamelCase = (name: string) => name.replace(/-(\w)/g, (_match, letter) => letter.toUpperCase());
  const matches = [...css.matchAll(COLOR_VARIABLE_PATTERN)];
  return Object.fromEntries(matches.map(([, name, color]) => [convertToCamelCase(name), color.toUpperCase()]));
}

test.each(['/legal/terms', '/legal/privacy'])('%s is public and names the support address', async path => {
  expect(await fetchText(path)).toContain('mailto:help@example.com');
});

test('/account leads to the account deletion page', async () => {
  expect(await fetchText('/account')).toContain('<h1>Delete your account</h1>');
});

test.each(PAGE_PATHS)('%s has no inline script or style', async path => {
  expect(await fetchText(path)).not.toMatch(/<script|<style| style=/);
});

test('an unknown page is answered with a page', async () => {
  const response = await server.request('GET', '/legal/unknown');

  expect(response).toMatchObject({ status: 404, body: expect.stringContaining('<h1>Page not found</h1>') });
});

test('an error page links to the support address', async () => {
  const { body } = await server.request('GET', '/legal/unknown');

  expect(body).toContain('href="mailto:help@example.com"');
});

test('a browser gets a page for a path outside the pages', async () => {
  const response = await fetch(`${server.baseUrl}/unknown`, { headers: { Accept: 'text/html,*/*;q=0.8' } });

  expect(await response.text()).toContain('<h1>Page not found</h1>');
});

test('every font of the stylesheet is served', async () => {
  const fontPaths = (await fetchText('/static/pages.css')).match(/fonts\/[\w.-]+/g) ?? [];

  const responses = await Promise.all(fontPaths.map(path => server.request('GET', `/static/${path}`)));

  expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(['font/ttf', 'font/ttf', 'font/ttf']);
});

test.each([
  { scheme: 'light', partIndex: 0, expectedColors: LIGHT_COLORS },
  { scheme: 'dark', partIndex: 1, expectedColors: DARK_COLORS },
])("the stylesheet has the app's $scheme colors", async ({ partIndex, expectedColors }) => {
  const cssParts = (await fetchText('/static/pages.css')).split('prefers-color-scheme: dark');

  const colors = parseColorVariables(cssParts[partIndex]);

  expect(colors).toHaveProperty('primary');
  expect(expectedColors).toMatchObject(colors);
});
