import { addDays, getToday } from '../src/domain/dates';
import {
  buildCustomerData,
  buildFollowUpData,
} from '../src/testing/factories/customer';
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

test('an archived customer is hidden until restored', async ({
  page,
  device,
  account,
}) => {
  await account.saveRecord('customer', buildCustomerData({ archived: true }));
  await device.launchApp(account);
  await page.getByTestId('tab-customers').click();
  await expect(page.getByTestId('customers-filter-archived')).toBeVisible();
  await expect(page.getByTestId('customer-row')).toHaveCount(0);

  await page.getByTestId('customers-filter-archived').click();
  await page.getByTestId('customer-row').click();
  await page.getByTestId('customer-archived-restore').click();
  await page.getByTestId('header-back').click();
  await page.getByTestId('customers-filter-all').click();

  await expect(page.getByTestId('customer-row')).toContainText('Mara Ellis');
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

test('an overdue contact leaves the Design tab when marked done', async ({
  page,
  device,
  account,
}) => {
  const customerId = await account.saveRecord('customer', buildCustomerData());
  await account.saveRecord(
    'followUp',
    buildFollowUpData({ customerId, at: '2020-01-01', nextAt: '2020-01-08' }),
  );
  await device.launchApp(account);

  await page.getByTestId('due-contact').filter({ hasText: 'Overdue' }).click();
  await page.getByTestId('next-contact-done').click();
  await page.getByTestId('header-back').click();

  await expect(page.getByTestId('due-contact')).toHaveCount(0);
});

test.describe('the customer form', () => {
  test.beforeEach(async ({ page, device, account }) => {
    await device.launchApp(account);
    await page.getByTestId('tab-customers').click();
    await page.getByTestId('customers-empty-add').click();
    await page.getByTestId('customer-form-name').fill('Owen Park');
  });

  test('asks before it discards changes', async ({ page }) => {
    await page.getByTestId('header-back').click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page.getByTestId('customer-form-name')).toHaveValue(
      'Owen Park',
    );
  });

  test('keeps its values after a failed save', async ({ page, device }) => {
    await device.setCondition('diskFull');
    await page.getByTestId('customer-form-submit').click();
    await expect(page.getByTestId('toast')).toContainText('Couldn’t save');

    await device.setCondition('diskFull', false);
    await page.getByTestId('customer-form-submit').click();

    await expect(page.getByTestId('customer-name')).toHaveText('Owen Park');
  });
});
