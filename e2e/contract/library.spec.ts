import { extname } from 'node:path';
import { expect } from '@playwright/test';
import { computeMediaKey } from '../../dev/stand-in-server/imageFiles';
import type { Schemas } from '../../dev/stand-in-server/types';
import { API_URL } from '../support/environment';
import type { ContractClient } from './support/ContractClient';
import { describeEachServer, expectError, test } from './support/fixtures';

async function fetchPage(
  client: ContractClient,
  params = {},
): Promise<Schemas['LibraryPage']> {
  return (await client.http.get('/library', { params })).data;
}

test('both servers serve the same library', async ({ request, standInUrl }) => {
  const realResponse = await request.get(`${API_URL}/library?limit=500`);
  const standInResponse = await request.get(`${standInUrl}/library?limit=500`);

  expect(await standInResponse.json()).toEqual(await realResponse.json());
});

describeEachServer(() => {
  test('category filters the items', async ({ client }) => {
    const { items } = await fetchPage(client, { category: 'sheer' });

    expect([...new Set(items.map(item => item.category))]).toEqual(['sheer']);
  });

  test('search ignores case, accents and word order', async ({ client }) => {
    const { items } = await fetchPage(client, { q: 'LÍNEN oatmeal' });

    const slugs = items.map(item => item.slug);
    expect(slugs).toContain('oatmeal-linen');
    expect(slugs).not.toContain('forest-velvet');
  });

  test('nextOffset leads to the next page', async ({ client }) => {
    const { items } = await fetchPage(client);
    const { nextOffset } = await fetchPage(client, { limit: 2 });

    const secondPage = await fetchPage(client, {
      limit: 2,
      offset: nextOffset,
    });

    expect(secondPage.items).toEqual(items.slice(2, 4));
  });

  test("an item's image matches its key", async ({ client }) => {
    const [{ imageKey }] = (await fetchPage(client)).items;

    const response = await client.getBytes(`/library/media/${imageKey}`);

    expect(computeMediaKey(response.data, extname(imageKey))).toBe(imageKey);
  });

  test('an unknown image returns 404', async ({ client }) => {
    const path = `/library/media/${'0'.repeat(64)}.png`;

    expectError(await client.http.get(path), 404, 'notFound');
  });
});
