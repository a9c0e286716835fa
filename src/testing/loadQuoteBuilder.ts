import i18next from 'i18next';
import { createQuoteContent } from '../components/orders/quote/createQuoteContent';
import { summarizeOrder } from '../domain/orders/summarizeOrder';
import type { DecimalString, OrderData, SettingsData } from '../domain/records';
import { useFormat } from '../hooks/useFormat';
import type { QuoteContent } from '../rendering/quote/quoteContent';
import { buildLocalRecord } from './factories/localRecord';
import { buildOrderData, buildPaymentData } from './factories/order';
import { buildSettings } from './factories/settings';
import { renderHookWithProviders } from './renderWithProviders';

interface QuoteOverrides extends Partial<OrderData> {
  customerName?: string;
  settings?: SettingsData;
  paymentAmounts?: DecimalString[];
}

/** Resolves a factory for quote content, worded with the app's translations and formats. */
export async function loadQuoteBuilder(): Promise<
  (overrides: QuoteOverrides) => QuoteContent
> {
  const { result } = await renderHookWithProviders(useFormat);
  return ({
    customerName = 'Mara Ellis',
    settings = buildSettings(),
    paymentAmounts = [],
    ...order
  }) => {
    const payments = paymentAmounts.map(amount =>
      buildLocalRecord('payment', buildPaymentData({ amount })),
    );
    const summary = summarizeOrder({
      id: 'order-3f2a',
      data: buildOrderData(order),
      payments,
    });
    return createQuoteContent({
      summary,
      customerName,
      settings,
      t: i18next.t,
      format: result.current!,
    });
  };
}
