import { addDays, getToday } from '../src/domain/dates';
import { buildCustomerData } from '../src/testing/factories/customer';
import { buildOrderData } from '../src/testing/factories/order';
import { expect, test } from './support';

test('acceptance 11: deleting a customer with an order is refused and offers to archive', async ({
  page,
  device,
  account,
}) => {
  const customerId = await account.saveRecord('customer', buildCustomerData());
  await account.saveRecord('order', buildOrderData({ customerId }));
  await device.launchApp(account);
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customer-row').click();

  await page.getByTestId('customer-menu').click();
  await page.getByTestId('customer-delete').click();
  await expect(page.getByTestId('dialog')).toContainText('can’t be deleted');
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: 'Archive' })
    .click();

  await expect
    .poll(() => account.fetchRecords('customer'))
    .toMatchObject([{ data: { archived: true, type: 'prospective' } }]);
});

test('a follow-up with a next contact appears on the Design tab', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord('customer', buildCustomerData());
  await device.launchApp(account);
  await page.getByTestId('tab-customers').click();
  await page.getByTestId('customer-row').click();

  await page.getByTestId('customer-add-note').click();
  await page.getByTestId('follow-up-text').fill('Bring velvet samples');
  await page.getByTestId('follow-up-next-date').click();
  await device.pickDate(addDays(getToday(), 3));
  await page.getByTestId('follow-up-sheet-submit').click();
  await page.getByTestId('header-back').click();
  await page.getByTestId('tab-design').click();

  await expect(page.getByTestId('due-contact')).toContainText(
    'Bring velvet samples',
  );
});
