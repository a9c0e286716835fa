import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import type { Layer } from '../../src/domain/records';
import { buildSchemeData } from '../../src/testing/factories/scheme';
import type { Device } from './Device';
import { openLatestScheme } from './editor';

/** A path-traced room with a white wall, a sofa, a lamp and a wooden floor. */
const PHOTO_PATH = join(
  ROOT_DIRECTORY,
  'tools/render-surface/ground-truth/white/before.png',
);

/** Stores a scheme of `layers` on the white room, launches the app and opens the editor. */
export async function openWhiteRoom(
  device: Device,
  account: AccountSeeder,
  layers: Layer[] = [],
): Promise<void> {
  const photoKey = await account.uploadImage(PHOTO_PATH);
  // With a `thumbKey`, the Design tab does not render the scheme.
  await account.saveRecord(
    'scheme',
    buildSchemeData({
      name: 'Sitting room',
      photoKey,
      thumbKey: photoKey,
      layers,
    }),
  );
  await device.launchApp(account);
  await openLatestScheme(device.page);
}

/** Closes the open sheet, saves the white room, and returns the layers that reach the server. */
export async function saveAndFetchLayers(
  page: Page,
  account: AccountSeeder,
): Promise<Layer[]> {
  await page.getByTestId('tool-sheet-done').click();
  await page.getByTestId('editor-save').click();
  let layers: Layer[] = [];
  await expect(async () => {
    const [{ data }] = await account.fetchRecords('scheme');
    expect(data.thumbKey).not.toBe(data.photoKey);
    layers = data.layers;
  }).toPass();
  return layers;
}
