import {
  createDiscountSchema,
  createPaymentAmountSchema,
} from '../orderValidation';

const FIELD = { currency: 'USD', limitMessage: 'Too large' };

describe('createPaymentAmountSchema', () => {
  it.each([
    ['3000', true],
    ['0.01', true],
    ['3000.01', false],
    ['0', false],
    ['1.005', false],
    ['', false],
    ['abc', false],
  ])('validates "%s" against 3,000 outstanding as %s', (amount, expected) => {
    expect(
      createPaymentAmountSchema({ ...FIELD, outstanding: '3000' }).isValidSync(
        amount,
      ),
    ).toBe(expected);
  });

  it('rejects a fraction of a yen', () => {
    expect(
      createPaymentAmountSchema({
        ...FIELD,
        currency: 'JPY',
        outstanding: '3000',
      }).isValidSync('10.5'),
    ).toBe(false);
  });
});

describe('createDiscountSchema', () => {
  it.each([
    ['135', true],
    ['', true],
    ['135.01', false],
  ])('validates "%s" against a subtotal of 135 as %s', (discount, expected) => {
    expect(
      createDiscountSchema({ ...FIELD, subtotal: '135' }).isValidSync(discount),
    ).toBe(expected);
  });
});
