import { startMailServer } from '../dev/mail/startMailServer';
import {
  expect,
  expectAccessible,
  SMTP_PORT,
  SMTP_PORT_LOCK,
  test,
} from './support';
import {
  saveBusinessName,
  submitAccountDeletion,
  submitCredentials,
  waitForSyncState,
} from './support/account';

test('a new account stays signed in after an offline restart', async ({
  page,
  device,
  credentials,
}) => {
  await device.launchApp();
  await page.getByTestId('open-create-account').click();
  await submitCredentials(page, 'create-account', credentials);
  await waitForSyncState(page);

  await device.setCondition('offline');
  await device.launchApp();

  await waitForSyncState(page, 'Can’t reach server');
  await expect(page.getByTestId('account-email')).toContainText(
    credentials.email,
  );
});

test('sign-in reports a wrong password, and ignores case and spaces in the email', async ({
  page,
  device,
  account,
}) => {
  const email = ` ${account.credentials.email.toUpperCase()} `;
  await device.launchApp();

  await submitCredentials(page, 'sign-in', {
    email,
    password: 'wrong-password',
  });
  await expect(page.getByTestId('sign-in-error')).toContainText('don’t match');
  await expectAccessible(page);

  await submitCredentials(page, 'sign-in', { ...account.credentials, email });
  await expect(page.getByTestId('tab-settings')).toBeVisible();
});

test('sign-in reports a server that does not answer within the timeout', async ({
  page,
  device,
  credentials,
}) => {
  await device.launchApp();
  await page.route('**/auth/signin', () => {});

  await submitCredentials(page, 'sign-in', credentials);

  await expect(page.getByTestId('sign-in-error')).toContainText(
    'Can’t reach server',
    { timeout: 30_000 },
  );
  await expect(page.getByTestId('sign-in-password')).toHaveValue(
    credentials.password,
  );
});

test(
  'a password reset by mail signs this device in and the other one out',
  SMTP_PORT_LOCK,
  async ({ page, device, secondDevice, account }) => {
    const { email } = account.credentials;
    await secondDevice.launchApp(account);
    await device.launchApp();
    await page.getByTestId('sign-in-email').fill(email);
    await page.getByTestId('forgot-password').click();
    const mailServer = await startMailServer({ port: SMTP_PORT });
    const [mail] = await Promise.all([
      mailServer.waitForMessage(email),
      page.getByTestId('forgot-password-submit').click(),
    ]).finally(mailServer.close);

    await page
      .getByTestId('reset-password-code')
      .fill(mail.text.match(/\b\d{6}\b/)![0]);
    await page.getByTestId('reset-password-password').fill('new-password');
    await page.getByTestId('reset-password-submit').click();

    await expect(page.getByTestId('tab-settings')).toBeVisible();
    await secondDevice.launchApp();
    await expect(
      secondDevice.page.getByTestId('session-expired-notice'),
    ).toBeVisible();
    await expect(secondDevice.page.getByTestId('sign-in-email')).toHaveValue(
      email,
    );
  },
);

test('signing out names the pending work, which syncs after the next sign-in', async ({
  page,
  device,
  account,
}) => {
  await device.launchApp(account);
  await waitForSyncState(page);
  await device.setCondition('offline');
  await saveBusinessName(page, 'Alder & Loom');

  await page.getByTestId('sign-out').click();
  await expect(page.getByText('1 change hasn’t synced yet')).toBeVisible();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await device.setCondition('offline', false);
  await submitCredentials(page, 'sign-in', account.credentials);

  await waitForSyncState(page);
  expect(await account.fetchRecords('settings')).toMatchObject([
    { data: { businessName: 'Alder & Loom' } },
  ]);
});

test('deleting the account makes another device offer to erase its data', async ({
  page,
  device,
  secondDevice,
  account,
}) => {
  await secondDevice.launchApp(account);
  await device.launchApp(account);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('delete-account').click();

  await submitAccountDeletion(page, account.credentials.password);

  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await expect(page.getByTestId('account-deleted-notice')).toBeHidden();
  await secondDevice.launchApp();
  await secondDevice.page.getByTestId('erase-deleted-account').click();
  await secondDevice.page.getByTestId('dialog-confirm').click();
  await expect(
    secondDevice.page.getByTestId('account-deleted-notice'),
  ).toBeHidden();
});
