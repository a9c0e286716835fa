import { canMoveStatus, STATUS_SEQUENCE } from '../orderStatus';

const STATUSES = [...STATUS_SEQUENCE, 'cancelled'];

describe('canMoveStatus', () => {
  it.each([
    ['draft', ['confirmed', 'cancelled']],
    ['confirmed', ['inProduction', 'cancelled']],
    ['inProduction', ['installed', 'cancelled']],
    ['installed', ['closed', 'cancelled']],
    ['closed', []],
    ['cancelled', []],
  ])('moves %s only to %j', (from, expected) => {
    expect(STATUSES.filter(to => canMoveStatus(from, to))).toEqual(expected);
  });
});
