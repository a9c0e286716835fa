import { act } from '@testing-library/react-native';
import { priceOrder } from '../../../domain/pricing/priceOrder';
import { buildLocalRecord } from '../../../testing/factories/localRecord';
import { buildOrderData } from '../../../testing/factories/order';
import { renderHookWithProviders } from '../../../testing/renderWithProviders';
import { useLineCheck } from '../useLineCheck';

it.each([
  ['accepts an order whose lines are complete', false, true],
  ['refuses an order that a newer version of the app saved', true, false],
])('%s', async (_outcome, isReadOnly, expectedResult) => {
  const order = buildLocalRecord('order', buildOrderData(), { isReadOnly });
  const { result } = await renderHookWithProviders(() =>
    useLineCheck(order, jest.fn()),
  );

  expect(await act(() => result.current(priceOrder(order.data)))).toBe(
    expectedResult,
  );
});
