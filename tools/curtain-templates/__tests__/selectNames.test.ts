import { selectNames } from '../selectNames';

const NAMES = ['swag', 'swag_tail', 'crease'];

it('selects every name without a prefix', () => {
  expect(selectNames(NAMES, [])).toEqual(NAMES);
});

it('selects the names that start with a prefix', () => {
  expect(selectNames(NAMES, ['swag'])).toEqual(['swag', 'swag_tail']);
});

it('rejects a prefix that matches no name', () => {
  expect(() => selectNames(NAMES, ['swag', 'pole'])).toThrow('received pole');
});
