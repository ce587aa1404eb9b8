import { createDesignSpec, type Design } from '@patiowright/core';
import { eq } from 'drizzle-orm';
import { createClient, createDesign, saveVersion, signUpUser } from '../../../dev/apiClient';
import { designs } from '../../src/designs/schema';
import { fetchNames, fetchPages, sendConcurrently } from '../support/responses';
import { setUpTestServer } from '../support/setUpServer';

const server = setUpTestServer();

test('the most recently saved design comes first, with its current spec', async () => {
  const user = await signUpUser(server.baseUrl);
  const olderDesign = await createDesign(user, { name: 'Older' });
  await createDesign(user, { name: 'Newer' });
  const spec = createDesignSpec('U');
  await saveVersion(user, olderDesign.id, { spec });

  const pages = await fetchPages(user, '/v1/designs');

  expect(pages).toMatchObject([[{ name: 'Older', currentVersion: 2, spec }, { name: 'Newer' }]]);
});

test('paging returns each design once when their update times are equal', async () => {
  const user = await signUpUser(server.baseUrl, { plan: 'pro' });
  await sendConcurrently(5, () => createDesign(user));
  await server.context.database.update(designs).set({ updatedAt: new Date() }).where(eq(designs.teamId, user.team.id));

  const pages = await fetchPages<Design>(user, '/v1/designs', { limit: '2' });

  expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
  expect(new Set(pages.flat().map(design => design.id)).size).toBe(5);
});

test("a search matches the design's name or its client's, ignoring case", async () => {
  const user = await signUpUser(server.baseUrl);
  const client = await createClient(user, { name: 'Lakeview residence' });
  await createDesign(user, { name: 'Patio', clientId: client.id });
  await createDesign(user, { name: 'By the lake' });
  await createDesign(user, { name: 'Rooftop' });

  const names = await fetchNames(user, '/v1/designs', { search: 'LAKE' });

  expect(names).toEqual(['By the lake', 'Patio']);
});

test.each(['%', '_', '\\'])('a search treats %s as a plain character', async character => {
  const user = await signUpUser(server.baseUrl);
  await createDesign(user, { name: `Patio ${character}` });
  await createDesign(user, { name: 'Rooftop' });

  const names = await fetchNames(user, '/v1/designs', { search: character });

  expect(names).toEqual([`Patio ${character}`]);
});

test("the client filter keeps only that client's designs", async () => {
  const user = await signUpUser(server.baseUrl);
  const { id: clientId } = await createClient(user);
  await createDesign(user, { name: 'Patio', clientId });
  await createDesign(user, { name: 'Rooftop' });

  const names = await fetchNames(user, '/v1/designs', { clientId });

  expect(names).toEqual(['Patio']);
});
