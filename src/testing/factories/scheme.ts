import type { Scheme, SchemeData } from '../../domain/records';
import { buildLocalRecord } from './localRecord';

export function buildSchemeData(
  overrides: Partial<SchemeData> = {},
): SchemeData {
  return {
    name: 'Living room',
    createdAt: '2027-01-04T10:00:00.000Z',
    photoKey: `${'a'.repeat(64)}.jpg`,
    photoWidthPx: 960,
    photoHeightPx: 640,
    layers: [],
    ...overrides,
  };
}

export function buildScheme(
  data: Partial<SchemeData> = {},
  overrides: Partial<Scheme> = {},
): Scheme {
  return buildLocalRecord('scheme', buildSchemeData(data), overrides);
}
