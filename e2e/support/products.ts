import { expect, type Locator, type Page } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import type { ProductData } from '../../src/domain/records';

export function getProductCards(page: Page): Locator {
  return page.getByTestId(/^product-card-/);
}

export function getLibraryCards(page: Page): Locator {
  return page.getByTestId(/^library-card-/);
}

export async function openAddProductMenu(page: Page): Promise<void> {
  await page.getByTestId('tab-products').click();
  await page.getByTestId('products-add').click();
}

export async function selectOption(
  page: Page,
  fieldTestID: string,
  value: string,
): Promise<void> {
  await page.getByTestId(fieldTestID).click();
  await page.getByTestId(`${fieldTestID}-${value}`).click();
}

export async function fillNameAndPrice(
  page: Page,
  name: string,
  price: string,
): Promise<void> {
  await page.getByTestId('product-name').fill(name);
  await page.getByTestId('product-price').fill(price);
}

/** Waits until the server has a product named `name`, and returns its data. */
export async function waitForSyncedProduct(
  account: AccountSeeder,
  name: string,
): Promise<ProductData> {
  let data: ProductData | undefined;
  await expect(async () => {
    const products = await account.fetchRecords('product');
    data = products.find(product => product.data.name === name)?.data;
    expect(data).toBeDefined();
  }).toPass();
  return data!;
}

export function buildCsvFile(
  lines: string[],
  encoding: BufferEncoding = 'utf8',
): { name: string; mimeType: string; buffer: Buffer } {
  return {
    name: 'spring-prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  };
}
