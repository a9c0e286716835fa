import { buildScheme } from '../../../testing/factories/scheme';
import { findConflicts } from '../conflicts';

const original = buildScheme({ name: 'Lounge' });

it('pairs a scheme with the copy that sync made of it', () => {
  const copy = buildScheme({ name: 'Lounge (copy)' });

  expect(
    findConflicts([copy, original]).map(conflict => conflict.versions),
  ).toEqual([[original, copy]]);
});

it('ignores a duplicate that the user named "(copy)"', () => {
  expect(
    findConflicts([
      original,
      buildScheme({
        name: 'Lounge (copy)',
        createdAt: '2027-01-05T10:00:00.000Z',
      }),
    ]),
  ).toEqual([]);
});
