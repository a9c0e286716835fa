import { randomUUID } from 'node:crypto';
import { addDays, getToday } from '../../src/domain/dates';
import type { CustomerData, FollowUpData } from '../../src/domain/records';
import type { SeedRecord } from '../AccountSeeder';

// The phone numbers are in the range that Ofcom reserves for fiction.
const CUSTOMERS = {
  mara: {
    name: 'Mara Ellis',
    type: 'purchased',
    phone: '07700 900412',
    address: '14 Orchard Lane, Bath',
    notes: 'South-facing rooms, so everything is lined. Park in the mews.',
  },
  owen: {
    name: 'Owen Park',
    type: 'purchased',
    phone: '07700 900187',
    address: '3 Canal Terrace, Bradford-on-Avon',
  },
  ines: {
    name: 'Inês Costa',
    type: 'prospective',
    phone: '07700 900733',
    address: 'The Old Chapel, Frome',
  },
  hotel: {
    name: 'The Linden Hotel',
    type: 'key',
    phone: '01632 960044',
    address: 'Linden Parade, Bath',
    notes: 'Twelve bedrooms, refitted two at a time. Ask for Priya.',
  },
  theo: {
    name: 'Theo Lindqvist',
    type: 'prospective',
    phone: '07700 900265',
    address: '41 Mill Street, Corsham',
  },
  amara: {
    name: 'Amara Okafor',
    type: 'key',
    phone: '07700 900958',
    address: 'Highfield House, Box',
  },
  fang: {
    name: 'Fang Wang',
    type: 'prospective',
    phone: '07700 900321',
    address: '8 Weavers Yard, Trowbridge',
  },
  harriet: {
    name: 'Harriet Doyle',
    type: 'purchased',
    address: '22 Quarry Hill, Bath',
    archived: true,
  },
} satisfies Record<string, Partial<CustomerData>>;

export type CustomerSlug = keyof typeof CUSTOMERS;

export const CUSTOMER_IDS = Object.fromEntries(
  Object.keys(CUSTOMERS).map(slug => [slug, randomUUID()]),
) as Record<CustomerSlug, string>;

interface DemoFollowUp extends Pick<FollowUpData, 'stage' | 'text'> {
  customer: CustomerSlug;
  ageDays: number;
  nextContactInDays?: number;
}

const FOLLOW_UPS: DemoFollowUp[] = [
  {
    customer: 'mara',
    stage: 'preSale',
    ageDays: 9,
    text: 'Wants more light and no heavy pattern.',
  },
  {
    customer: 'mara',
    stage: 'afterSale',
    ageDays: 0,
    nextContactInDays: 14,
    text: 'Chose the linen with a sheer. Half paid today.',
  },
  {
    customer: 'owen',
    stage: 'afterSale',
    ageDays: 7,
    nextContactInDays: 0,
    text: 'Confirm the fitting date.',
  },
  {
    customer: 'ines',
    stage: 'preSale',
    ageDays: 4,
    nextContactInDays: 2,
    text: 'Bring velvet samples.',
  },
  {
    customer: 'theo',
    stage: 'preSale',
    ageDays: 12,
    nextContactInDays: -2,
    text: 'Arrange a measuring visit.',
  },
  {
    customer: 'hotel',
    stage: 'afterSale',
    ageDays: 3,
    nextContactInDays: 5,
    text: 'Rooms 5 and 6 are next.',
  },
  {
    customer: 'amara',
    stage: 'afterSale',
    ageDays: 6,
    text: 'Delighted. Thinking about the landing for spring.',
  },
];

export function createCustomerRecords(): SeedRecord[] {
  const today = getToday();
  const customers = Object.entries(CUSTOMERS).map(
    ([slug, data]): SeedRecord => ({
      type: 'customer',
      id: CUSTOMER_IDS[slug as CustomerSlug],
      data: { archived: false, ...data },
    }),
  );
  const followUps = FOLLOW_UPS.map(
    ({ customer, ageDays, nextContactInDays, ...note }): SeedRecord => ({
      type: 'followUp',
      data: {
        ...note,
        customerId: CUSTOMER_IDS[customer],
        at: addDays(today, -ageDays),
        nextAt:
          nextContactInDays === undefined
            ? null
            : addDays(today, nextContactInDays),
      },
    }),
  );
  return [...customers, ...followUps];
}
