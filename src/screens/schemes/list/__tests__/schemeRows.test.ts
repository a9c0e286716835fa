import { buildCustomerData } from '../../../../testing/factories/customer';
import { buildLocalRecord } from '../../../../testing/factories/localRecord';
import { buildScheme } from '../../../../testing/factories/scheme';
import { buildCustomerRows } from '../schemeRows';

/** Returns the customer names in each row of a three-column list. */
function listRowNames(schemeCountsByName: Record<string, number>) {
  const customers = Object.keys(schemeCountsByName).map(name =>
    buildLocalRecord('customer', buildCustomerData({ name })),
  );
  const schemes = customers.flatMap(({ id, data }) =>
    Array.from({ length: schemeCountsByName[data.name] }, (_value, index) =>
      buildScheme({ customerId: id, photoKey: `${id}-${index}.jpg` }),
    ),
  );
  return buildCustomerRows({
    schemes,
    columnCount: 3,
    findScheme: id => schemes.find(scheme => scheme.id === id),
    customersById: new Map(customers.map(customer => [customer.id, customer])),
  }).map(row =>
    row.type === 'customers'
      ? row.sections.map(section => section.customer?.data.name)
      : row.type,
  );
}

it('puts consecutive customers in one row while their tiles fit', () => {
  expect(listRowNames({ Amara: 1, Ines: 2, Owen: 1 })).toEqual([
    ['Amara', 'Ines'],
    ['Owen'],
  ]);
});

it('gives separate rows to a customer with more schemes than columns', () => {
  expect(listRowNames({ Amara: 1, Ines: 4, Owen: 1 })).toEqual([
    ['Amara'],
    ['Ines'],
    'tiles',
    'tiles',
    ['Owen'],
  ]);
});
