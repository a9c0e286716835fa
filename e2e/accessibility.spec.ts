import { expectAccessible, test } from './support';
import { visitMainScreens } from './support/visitMainScreens';

test('the main screens have no accessibility violation', async ({
  page,
  device,
  account,
}) => {
  await visitMainScreens(device, account, name =>
    test.step(name, () => expectAccessible(page)),
  );
});
