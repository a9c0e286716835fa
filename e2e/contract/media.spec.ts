import { expect } from '@playwright/test';
import { computeMediaKey } from '../../dev/stand-in-server/imageFiles';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import { describeEachServer, expectError, test } from './support/fixtures';
import { buildSyncRecord } from './support/syncRecords';

const PNG_CONTENT = Buffer.from('89504e470d0a1a0a0000000d', 'hex');
const PNG_KEY = computeMediaKey(PNG_CONTENT, '.png');

describeEachServer(() => {
  test('a download returns the uploaded bytes as an immutable image', async ({
    client,
  }) => {
    await client.putMedia(PNG_KEY, PNG_CONTENT);

    const response = await client.getBytes(`/media/${PNG_KEY}`);

    expect(response.data).toEqual(PNG_CONTENT);
    expect(response.headers['content-type']).toBe('image/png');
    expect(response.headers['cache-control']).toMatch(/^private.*immutable$/);
  });

  test("another account's image returns 404", async ({
    client,
    otherClient,
  }) => {
    await otherClient.putMedia(PNG_KEY, PNG_CONTENT);

    expectError(await client.http.get(`/media/${PNG_KEY}`), 404, 'notFound');
  });

  test('a referenced key is missing until it is uploaded', async ({
    client,
  }) => {
    await client.pushRecord(
      buildSyncRecord('scheme', buildSchemeData({ photoKey: PNG_KEY })),
    );
    expect((await client.getPull()).data.missingMedia).toEqual([PNG_KEY]);

    await client.putMedia(PNG_KEY, PNG_CONTENT);

    expect((await client.getPull()).data.missingMedia).toEqual([]);
  });

  test('an upload whose digest differs from its key returns 422', async ({
    client,
  }) => {
    const response = await client.putMedia(
      PNG_KEY,
      PNG_CONTENT.subarray(0, -1),
    );

    expectError(response, 422, 'digestMismatch');
  });

  test('an upload that is not an image returns 415', async ({ client }) => {
    const content = Buffer.from('text');

    const response = await client.putMedia(
      computeMediaKey(content, '.png'),
      content,
    );

    expectError(response, 415, 'unsupportedImageType');
  });
});
