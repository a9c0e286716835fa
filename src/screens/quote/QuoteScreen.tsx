import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Header,
  Screen,
  ScreenFooter,
  ZoomButton,
} from '../../components/design-system';
import { MissingOrderScreen } from '../../components/orders/MissingOrderScreen';
import { QuotePreview } from '../../components/orders/quote/QuotePreview';
import { useQuote } from '../../components/orders/quote/useQuote';
import { useQuoteExport } from '../../components/orders/quote/useQuoteExport';
import { useLineCheck } from '../../components/orders/useLineCheck';
import { useOrderSummary } from '../../components/orders/useOrderSummary';
import type { Order } from '../../domain/records';
import { useLayout } from '../../hooks/useLayout';
import { useRecord } from '../../hooks/useRecord';
import { sizes } from '../../theme/theme';

export function QuoteScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const order = useRecord('order', route.params.orderId);
  return order && !order.deleted ? (
    <OrderQuote order={order} />
  ) : (
    <MissingOrderScreen />
  );
}

function OrderQuote({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isLandscape } = useLayout();
  const [isZoomed, setIsZoomed] = useState(false);
  const summary = useOrderSummary(order);
  const quote = useQuote(summary);
  const checkLines = useLineCheck(order, showIncompleteLines);
  const { shareButtonProps, printButtonProps, progress } = useQuoteExport(
    quote,
    () => checkLines(summary.priced),
  );
  const incompleteCount = summary.priced.incompleteLines.length;
  const canZoom = !isTablet && !isLandscape;

  function showIncompleteLines(): void {
    navigation.dispatch(
      StackActions.popTo('Order', {
        orderId: order.id,
        scrollTarget: 'incompleteLine',
      }),
    );
  }

  return (
    <Screen testID="quote-screen" background="surfaceMuted">
      <Header
        title={t('quote.title')}
        onBack={navigation.goBack}
        actions={
          canZoom && (
            <ZoomButton
              testID="quote-zoom"
              isZoomed={isZoomed}
              onZoomedChange={setIsZoomed}
            />
          )
        }
      />
      <QuotePreview
        quote={quote}
        maxPageWidth={sizes.contentMaxWidth}
        isZoomed={canZoom && isZoomed}
        exportProgress={progress}
        banner={
          incompleteCount > 0 && (
            <Banner
              icon={TriangleAlert}
              title={t('orders.incomplete.title', { count: incompleteCount })}
              actions={[
                {
                  testID: 'quote-show-lines',
                  label: t('orders.incomplete.show'),
                  onPress: showIncompleteLines,
                },
              ]}
            />
          )
        }
      />
      <ScreenFooter>
        <Button {...printButtonProps} variant="surface" />
        <Button {...shareButtonProps} />
      </ScreenFooter>
    </Screen>
  );
}
