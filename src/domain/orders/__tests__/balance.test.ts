import { calculateBalance, isTotalChangeAllowed } from '../balance';

function getBalance(total, amounts, status = 'confirmed') {
  return calculateBalance({
    total,
    payments: amounts.map(amount => ({ amount })),
    status,
    currency: 'USD',
  });
}

describe('calculateBalance', () => {
  it('subtracts the payments from the total', () => {
    expect(getBalance('5000', ['1500', '500'])).toMatchObject({
      state: 'due',
      paid: '2000.00',
      outstanding: '3000.00',
    });
  });

  it('is paid in full when a discount brings the total down to the amount paid', () => {
    expect(getBalance('95', ['95'])).toMatchObject({
      state: 'paidInFull',
      outstanding: '0.00',
    });
  });

  it('keeps both payments when two devices overpay', () => {
    expect(getBalance('5000', ['3000', '3000'])).toEqual({
      state: 'overpaid',
      paid: '6000.00',
      outstanding: '0.00',
      overpaid: '1000.00',
    });
  });

  it('has nothing outstanding on a cancelled order', () => {
    expect(getBalance('5000', ['2000'], 'cancelled').outstanding).toBe('0.00');
  });
});

describe('isTotalChangeAllowed', () => {
  it('allows a total equal to the amount paid', () => {
    expect(
      isTotalChangeAllowed({
        previousTotal: '100',
        nextTotal: '95',
        paid: '95',
      }),
    ).toBe(true);
  });

  it('refuses a total below the amount paid', () => {
    expect(
      isTotalChangeAllowed({
        previousTotal: '5000',
        nextTotal: '4500',
        paid: '5000',
      }),
    ).toBe(false);
  });

  it('allows an edit that keeps the total of an overpaid order', () => {
    expect(
      isTotalChangeAllowed({
        previousTotal: '5000',
        nextTotal: '5000',
        paid: '6000',
      }),
    ).toBe(true);
  });
});
