import {
  buildCustomerData,
  buildFollowUpData,
} from '../../../testing/factories/customer';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { findNextContact, selectDueContacts } from '../followUps';

function buildFollowUp(data) {
  return buildLocalRecord('followUp', buildFollowUpData(data));
}

describe('findNextContact', () => {
  const plannedCall = buildFollowUp({ at: '2027-01-04', nextAt: '2027-01-08' });

  it('drops a contact once a note is dated on its day', () => {
    expect(
      findNextContact([plannedCall, buildFollowUp({ at: '2027-01-08' })]),
    ).toBeUndefined();
  });

  it('keeps a contact when a later note is dated before its day', () => {
    expect(
      findNextContact([plannedCall, buildFollowUp({ at: '2027-01-06' })])?.date,
    ).toBe('2027-01-08');
  });

  it('keeps a contact planned for the day of its own note', () => {
    expect(
      findNextContact([
        buildFollowUp({ at: '2027-01-08', nextAt: '2027-01-08' }),
      ])?.date,
    ).toBe('2027-01-08');
  });

  it('returns the earliest of several contacts', () => {
    expect(
      findNextContact([
        buildFollowUp({ at: '2027-01-05', nextAt: '2027-02-01' }),
        plannedCall,
      ])?.date,
    ).toBe('2027-01-08');
  });
});

describe('selectDueContacts', () => {
  function selectDueDates(nextDates, customerData = {}) {
    const customers = nextDates.map(() =>
      buildLocalRecord('customer', buildCustomerData(customerData)),
    );
    const followUps = customers.map(({ id }, index) =>
      buildFollowUp({ customerId: id, nextAt: nextDates[index] }),
    );
    return selectDueContacts({ customers, followUps, today: '2027-01-09' }).map(
      contact => contact.date,
    );
  }

  it('lists overdue contacts first', () => {
    expect(selectDueDates(['2027-01-16', '2027-01-05', '2027-01-09'])).toEqual([
      '2027-01-05',
      '2027-01-09',
      '2027-01-16',
    ]);
  });

  it('omits a contact more than a week away', () => {
    expect(selectDueDates(['2027-01-17'])).toEqual([]);
  });

  it('omits an archived customer', () => {
    expect(selectDueDates(['2027-01-09'], { archived: true })).toEqual([]);
  });
});
