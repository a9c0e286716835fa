import { buildCustomerData } from '../../../testing/factories/customer';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { buildOrderData } from '../../../testing/factories/order';
import {
  createCustomerIndex,
  searchCustomers,
  selectArchivedCustomers,
} from '../customers';

function buildCustomer(data, overrides) {
  return buildLocalRecord('customer', buildCustomerData(data), overrides);
}

describe('searchCustomers', () => {
  const index = createCustomerIndex([
    buildCustomer({ name: 'Owen Park', phone: '+44 7700 900123' }),
    buildCustomer({ name: 'Inês Costa', address: '14 Orchard Lane' }),
  ]);

  it.each([
    ['ines', 'Inês Costa'],
    ['PARK owen', 'Owen Park'],
    ['14 orchard', 'Inês Costa'],
    ['7700900123', 'Owen Park'],
    ['770-090 0123', 'Owen Park'],
    ['(07700) 900123', 'Owen Park'],
  ])('matches %j to %s', (query, expectedName) => {
    expect(searchCustomers(index, query).map(({ data }) => data.name)).toEqual([
      expectedName,
    ]);
  });

  it('lists every customer by name for an empty query', () => {
    expect(searchCustomers(index, ' ').map(({ data }) => data.name)).toEqual([
      'Inês Costa',
      'Owen Park',
    ]);
  });
});

describe('selectArchivedCustomers', () => {
  it('includes a deleted customer who has an order', () => {
    const customer = buildCustomer({}, { deleted: true });
    const order = buildLocalRecord(
      'order',
      buildOrderData({ customerId: customer.id }),
    );

    expect(selectArchivedCustomers([customer], [order])).toEqual([customer]);
  });

  it('excludes a deleted customer who has no order', () => {
    expect(
      selectArchivedCustomers(
        [buildCustomer({ archived: true }, { deleted: true })],
        [],
      ),
    ).toEqual([]);
  });
});
