import { buildScheme } from '../../../testing/factories/scheme';
import { selectRestorableSchemes } from '../recentlyDeleted';

const scheme = buildScheme(
  {},
  { deleted: true, updatedAt: new Date(2027, 0, 1, 12).toISOString() },
);

it('lists a scheme on the 30th day after its deletion', () => {
  expect(selectRestorableSchemes([scheme], '2027-01-31')).toEqual([scheme]);
});

it('omits a scheme on the 31st day after its deletion', () => {
  expect(selectRestorableSchemes([scheme], '2027-02-01')).toEqual([]);
});
