import { screen, waitFor } from '@testing-library/react-native';
import { createTestAccountServices } from '../../../testing/createTestAccountServices';
import { buildCurtainLayer } from '../../../testing/factories/curtainLayer';
import { buildCustomerData } from '../../../testing/factories/customer';
import { buildOrderData, buildSpace } from '../../../testing/factories/order';
import { buildProductSnapshot } from '../../../testing/factories/product';
import { buildSchemeData } from '../../../testing/factories/scheme';
import { pressControl, typeText } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { Button } from '../../design-system';
import { useSchemeToOrder } from '../useSchemeToOrder';

let services;
let recordStore;
let customerId;

beforeEach(async () => {
  services = await createTestAccountServices();
  ({ recordStore } = services);
  ({ id: customerId } = await recordStore.createRecord(
    'customer',
    buildCustomerData(),
  ));
});

function ToOrderButton({ scheme, options }) {
  const { orderScheme, sheets } = useSchemeToOrder(options);
  return (
    <>
      <Button
        testID="to-order"
        label="To order"
        onPress={() => orderScheme(scheme)}
      />
      {sheets}
    </>
  );
}

function createScheme(overrides, product = buildProductSnapshot()) {
  const layers = [buildCurtainLayer({ productSnapshots: [product] })];
  return recordStore.createRecord(
    'scheme',
    buildSchemeData({ customerId, layers, ...overrides }),
  );
}

function createDraft(space) {
  return recordStore.createRecord(
    'order',
    buildOrderData({ customerId, spaces: [buildSpace(space)] }),
  );
}

async function pressToOrder(scheme, options = {}) {
  await renderWithProviders(
    <ToOrderButton scheme={scheme} options={options} />,
    { services },
  );
  await pressControl('to-order');
}

const listSpaceNamesByOrder = () =>
  recordStore
    .getRecords('order')
    .map(({ data }) => data.spaces.map(({ name }) => name));

it('adds a scheme to an existing draft as another space', async () => {
  await createDraft({ name: 'Study' });

  await pressToOrder(await createScheme({ name: 'Bedroom' }));
  await pressControl('order-destination-add-0');

  await waitFor(() =>
    expect(listSpaceNamesByOrder()).toEqual([['Study', 'Bedroom']]),
  );
});

it('replaces the space of a deleted option of the same room', async () => {
  const parent = await createScheme({ name: 'Linen' });
  await createDraft({ name: 'Linen', schemeId: parent.id });
  await recordStore.deleteRecord('scheme', parent.id);

  await pressToOrder(
    await createScheme({
      name: 'Velvet',
      parentSchemeId: parent.id,
      createdAt: '2027-01-05T10:00:00.000Z',
    }),
  );
  await pressControl('order-destination-replace-0');

  await waitFor(() => expect(listSpaceNamesByOrder()).toEqual([['Velvet']]));
});

it('names the space after the room, not after its numbered option', async () => {
  const parent = await createScheme({ name: 'Sitting room' });

  await pressToOrder(
    await createScheme({ name: 'Sitting room 2', parentSchemeId: parent.id }),
  );

  await waitFor(() =>
    expect(listSpaceNamesByOrder()).toEqual([['Sitting room']]),
  );
});

it('offers the order of a customer whom another device deleted', async () => {
  const scheme = await createScheme({});
  await createDraft({ schemeId: scheme.id });
  await recordStore.deleteRecord('customer', customerId);

  await pressToOrder(scheme);

  expect(await screen.findByTestId('order-destination-replace-0')).toBeTruthy();
});

it('orders a library item at the price that it asks for', async () => {
  const libraryItem = buildProductSnapshot({
    productId: 'linen',
    libraryItemId: 'linen',
    price: null,
  });

  await pressToOrder(await createScheme({}, libraryItem));
  await typeText('library-price-0', '10');
  await pressControl('library-prices-submit');

  await waitFor(() =>
    expect(recordStore.getRecords('order')).toMatchObject([
      { data: { spaces: [{ curtainLines: [{ amount: '150.00' }] }] } },
    ]),
  );
});

describe('in front of a client', () => {
  beforeEach(async () =>
    pressToOrder(await createScheme({ customerId: null }), {
      isClientFacing: true,
    }),
  );

  it('lists no customer before a name is typed', async () => {
    await screen.findByTestId('customer-picker-search');

    expect(screen.queryByTestId('customer-picker-row')).toBeNull();
  });

  it('lists the customer whose name is typed', async () => {
    await typeText('customer-picker-search', 'Mara');

    expect(screen.getByTestId('customer-picker-row')).toBeTruthy();
  });
});
