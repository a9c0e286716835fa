import { addDays } from '../dates';
import { groupByKey } from '../grouping';
import type { CalendarDate, Customer, FollowUp } from '../records';
import { sortByKey } from '../sorting';

const UPCOMING_DAY_COUNT = 7;

export interface NextContact {
  date: CalendarDate;
  followUp: FollowUp;
}

export interface DueContact extends NextContact {
  customer: Customer;
}

/** Newest first. */
export function sortFollowUps(followUps: readonly FollowUp[]): FollowUp[] {
  return sortByKey(
    followUps,
    followUp => `${followUp.data.at} ${followUp.updatedAt}`,
    'descending',
  );
}

/** Returns one customer's earliest planned contact that no note on or after its date has fulfilled. */
export function findNextContact(
  followUps: readonly FollowUp[],
): NextContact | undefined {
  const openContacts = followUps.flatMap(followUp => {
    const date = followUp.data.nextAt;
    if (!date) {
      return [];
    }
    const isFulfilled = followUps.some(
      ({ data }) =>
        data.at >= date && data.nextAt !== date && data.at > followUp.data.at,
    );
    return isFulfilled ? [] : [{ date, followUp }];
  });
  return sortByKey(openContacts, contact => contact.date)[0];
}

/** Returns overdue contacts and those of the coming week, earliest first. */
export function selectDueContacts({
  customers,
  followUps,
  today,
}: {
  customers: readonly Customer[];
  followUps: readonly FollowUp[];
  today: CalendarDate;
}): DueContact[] {
  const followUpsByCustomerId = groupByKey(
    followUps,
    followUp => followUp.data.customerId,
  );
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  const contacts = customers.flatMap(customer => {
    const contact = customer.data.archived
      ? undefined
      : findNextContact(followUpsByCustomerId.get(customer.id) ?? []);
    return contact && contact.date <= lastDate
      ? [{ ...contact, customer }]
      : [];
  });
  return sortByKey(contacts, contact => contact.date);
}
