import type { Page } from '@playwright/test';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import type { OrderData, OrderStatus } from '../../src/domain/records';
import { buildCustomerData } from '../../src/testing/factories/customer';
import {
  buildOrderData,
  buildPaymentData,
} from '../../src/testing/factories/order';

export interface OrderSeed extends Partial<OrderData> {
  customerName?: string;
  status?: OrderStatus;
  paymentAmounts?: string[];
}

/** Saves an order with its customer, status and payments. */
export async function seedOrder(
  account: AccountSeeder,
  {
    customerName = 'Mara Ellis',
    status,
    paymentAmounts = [],
    ...order
  }: OrderSeed,
): Promise<void> {
  const customerId = await account.saveRecord(
    'customer',
    buildCustomerData({ name: customerName }),
  );
  const orderId = await account.saveRecord(
    'order',
    buildOrderData({ ...order, customerId }),
  );
  if (status) {
    await account.saveRecord('orderStatus', { status }, orderId);
  }
  for (const amount of paymentAmounts) {
    await account.saveRecord(
      'payment',
      buildPaymentData({ orderId, amount, note: 'Deposit by card' }),
    );
  }
}

export async function openOrderList(page: Page): Promise<void> {
  await page.getByTestId('tab-customers').click();
  await page.getByRole('tab', { name: 'Orders' }).click();
}

export async function openOrder(
  page: Page,
  customerName = 'Mara Ellis',
): Promise<void> {
  await openOrderList(page);
  await page
    .getByTestId('order-list')
    .getByTestId('order-row')
    .filter({ hasText: customerName })
    .click();
}

/** A wide window already shows the quote beside the order. */
export async function openQuote(page: Page): Promise<void> {
  await page.getByTestId('order-screen').waitFor();
  if (!(await page.getByTestId('quote-pane').isVisible())) {
    await page.getByTestId('order-view-quote').click();
  }
  await page.getByTestId('quote-page').first().waitFor();
}
