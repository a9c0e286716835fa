import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../../../domain/orders/summarizeOrder';
import { useFormat } from '../../../hooks/useFormat';
import { useRecord } from '../../../hooks/useRecord';
import { useSettings } from '../../../hooks/useSettings';
import {
  layOutQuote,
  type QuotePage,
} from '../../../rendering/quote/layOutQuote';
import type { QuoteContent } from '../../../rendering/quote/quoteContent';
import { createQuoteContent } from './createQuoteContent';
import { useQuoteAssets, type QuoteAssetsState } from './useQuoteAssets';

export interface Quote extends QuoteAssetsState {
  content: QuoteContent;
  /** For display: they can lag `content`, so that typing in the order never waits for the layout. */
  pages: QuotePage[];
}

export function useQuote(summary: OrderSummary): Quote {
  const { t } = useTranslation();
  const format = useFormat();
  const settings = useSettings();
  const customerName =
    useRecord('customer', summary.data.customerId)?.data.name ?? '';
  const content = useMemo(
    () => createQuoteContent({ summary, customerName, settings, t, format }),
    [summary, customerName, settings, t, format],
  );

  const mediaKeys = [
    content.logoKey,
    ...content.spaces.map(space => space.imageKey),
  ];
  const assetsState = useQuoteAssets(mediaKeys.flatMap(key => key ?? []));
  const { assets } = assetsState;
  const deferredContent = useDeferredValue(content);
  const pages = useMemo(
    () => (assets ? layOutQuote(deferredContent, assets) : []),
    [deferredContent, assets],
  );
  return { ...assetsState, content, pages };
}
