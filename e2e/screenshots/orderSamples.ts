import { join } from 'node:path';
import sharp from 'sharp';
import type { AccountSeeder } from '../../dev/AccountSeeder';
import type {
  ProductSnapshot,
  SettingsData,
  Space,
} from '../../src/domain/records';
import {
  buildCurtainLine,
  buildCurtainPart,
  buildSpace,
  buildWallLine,
} from '../../src/testing/factories/order';
import { buildProductSnapshot } from '../../src/testing/factories/product';
import {
  buildCharge,
  buildSettings,
} from '../../src/testing/factories/settings';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <circle cx="200" cy="200" r="200" fill="#22603F"/>
  <path d="M100 120h200M130 120q0 110-20 170M180 120q0 110-50 170M220 120q0 110 50 170M270 120q0 110 20 170"
    fill="none" stroke="#FFF" stroke-width="14" stroke-linecap="round"/>
</svg>`;

const CHARGES = [
  buildCharge(),
  buildCharge({
    name: 'Iron pole',
    price: '45',
    basis: 'perWidthMetre',
    appliesTo: 'poles',
  }),
  buildCharge({
    name: 'Fitting',
    price: '90',
    basis: 'perWindow',
    appliesTo: 'everyWindow',
  }),
];

interface SampleRoom {
  linen: ProductSnapshot;
  voile: ProductSnapshot;
  wallpaper: ProductSnapshot;
  /** Builds a space of six rows that totals 1,785.30. */
  buildRoom: (overrides?: Partial<Space>) => Space;
}

export async function uploadLogo(account: AccountSeeder): Promise<string> {
  return account.uploadImage(
    await sharp(Buffer.from(LOGO_SVG)).png().toBuffer(),
  );
}

export async function seedSettings(
  account: AccountSeeder,
  overrides: Partial<SettingsData> = {},
): Promise<void> {
  const settings = buildSettings({
    contact: 'Curtains and wall coverings',
    charges: CHARGES,
    ...overrides,
  });
  await account.saveRecord('settings', settings, account.userId);
}

export async function uploadSampleRoom(
  account: AccountSeeder,
): Promise<SampleRoom> {
  const uploadSwatch = (slug: string) =>
    account.uploadImage(
      join(ROOT_DIRECTORY, `server/library-content/images/${slug}.jpg`),
    );
  const imageKey = await account.uploadImage(
    join(ROOT_DIRECTORY, 'src/assets/images/sign-in-room.jpg'),
  );
  const linen = buildProductSnapshot({
    imageKey: await uploadSwatch('oatmeal-linen'),
  });
  const voile = buildProductSnapshot({
    name: 'Mist voile',
    model: 'VL-011',
    category: 'sheer',
    price: '22',
    rollWidthM: '2.8',
    fixedHeight: true,
    imageKey: await uploadSwatch('dove-voile'),
  });
  const wallpaper = buildProductSnapshot({
    name: 'Sage willow',
    model: 'WP-730',
    category: 'wallpaper',
    unit: 'roll',
    price: '120',
    rollWidthM: '0.53',
    rollLengthM: '10',
    imageKey: await uploadSwatch('sage-willow-wallpaper'),
  });

  function buildRoom(overrides: Partial<Space> = {}): Space {
    const parts = [
      buildCurtainPart({ product: linen }),
      buildCurtainPart({ product: voile, role: 'sheer' }),
    ];
    return buildSpace({
      imageKey,
      imageCropTop: 0.05,
      curtainLines: [
        buildCurtainLine({
          widthM: '3.3',
          dropM: '2.42',
          fullness: '2.3',
          parts,
          charges: CHARGES,
        }),
      ],
      wallLines: [buildWallLine({ product: wallpaper })],
      ...overrides,
    });
  }
  return { linen, voile, wallpaper, buildRoom };
}
