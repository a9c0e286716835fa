import { randomUUID } from 'node:crypto';
import moment from 'moment';
import type { SchemeData, SettingsData } from '../../src/domain/records';
import { createDefaultSettings } from '../../src/domain/settings/createDefaultSettings';
import type { AccountSeeder, SeedRecord } from '../AccountSeeder';
import { createCustomerRecords, CUSTOMER_IDS } from './demoCustomers';
import {
  createDemoLayers,
  DEMO_DESIGNS,
  getThumbnailPath,
} from './demoDesigns';
import { createOrderRecords } from './demoOrders';
import { getRoomPhotoPath } from './demoPlacement';
import { createDemoProducts, type StoreImage } from './demoProducts';

const SETTINGS: SettingsData = {
  ...createDefaultSettings('GBP'),
  businessName: 'Alder & Loom',
  contact: '9 Walcot Row, Bath · 01632 960210',
  terms: 'Valid for 30 days. Half is due on order and the rest on fitting.',
  charges: [
    {
      id: randomUUID(),
      name: 'Making-up',
      price: '38.00',
      basis: 'perPanel',
      appliesTo: 'curtains',
    },
    {
      id: randomUUID(),
      name: 'Pole',
      price: '45.00',
      basis: 'perWidthMetre',
      appliesTo: 'poles',
    },
    {
      id: randomUUID(),
      name: 'Fitting',
      price: '90.00',
      basis: 'perWindow',
      appliesTo: 'everyWindow',
    },
  ],
};

/** Fills an account with the products, customers, schemes and orders of a shop's first month. */
export async function seedDemoShop(account: AccountSeeder): Promise<void> {
  const storeImage: StoreImage = path => account.uploadImage(path);
  const products = await createDemoProducts(storeImage);
  const schemeIdsBySlug = new Map<string | undefined, string>();
  const records: SeedRecord[] = [
    { type: 'settings', id: account.userId, data: SETTINGS },
    ...products.map(
      ({ id, data }): SeedRecord => ({ type: 'product', id, data }),
    ),
    ...createCustomerRecords(),
  ];

  for (const [index, design] of DEMO_DESIGNS.entries()) {
    const id = randomUUID();
    schemeIdsBySlug.set(design.slug, id);
    const data: SchemeData = {
      name: design.name,
      customerId: CUSTOMER_IDS[design.customer],
      parentSchemeId: schemeIdsBySlug.get(design.parentSlug),
      createdAt: moment()
        .subtract(1, 'month')
        .add(index, 'minutes')
        .toISOString(),
      photoKey: await storeImage(getRoomPhotoPath(design.room)),
      photoWidthPx: design.room.widthPx,
      photoHeightPx: design.room.heightPx,
      thumbKey: await storeImage(getThumbnailPath(design)),
      layers: await createDemoLayers(design, products, storeImage),
    };
    const updatedAt = moment().subtract(design.ageDays, 'days').toISOString();
    records.push(
      { type: 'scheme', id, updatedAt, data },
      ...createOrderRecords(design, { id, data }, SETTINGS),
    );
  }
  await account.saveRecords(records);
}
