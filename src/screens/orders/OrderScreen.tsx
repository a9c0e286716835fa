import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Header,
  IconButton,
  Screen,
  ScreenScrollView,
} from '../../components/design-system';
import { MissingOrderScreen } from '../../components/orders/MissingOrderScreen';
import { useLayout } from '../../hooks/useLayout';
import { useRecord } from '../../hooks/useRecord';
import { sizes, spacing } from '../../theme/theme';
import { OrderBanners } from './OrderBanners';
import { useOrderEditor } from './OrderEditorContext';
import { OrderEditorProvider } from './OrderEditorProvider';
import { OrderFooter } from './OrderFooter';
import { PaymentsSection } from './PaymentsSection';
import { QuotePane } from './QuotePane';
import { SpaceList } from './SpaceList';
import { NextStatusButton, StatusStepper } from './StatusControls';
import { TotalsSection } from './TotalsSection';
import type { ScrollTarget } from './useOrderScroll';

type OrderParams = { orderId: string; scrollTarget?: ScrollTarget };

export function OrderScreen({
  route,
}: StaticScreenProps<OrderParams>): ReactElement {
  const { isWide } = useLayout();
  const order = useRecord('order', route.params.orderId);
  if (!order || order.deleted) {
    return <MissingOrderScreen />;
  }

  return (
    <OrderEditorProvider key={order.id} order={order}>
      <View style={styles.panes}>
        <OrderPane params={route.params} />
        {isWide && <QuotePane />}
      </View>
    </OrderEditorProvider>
  );
}

function OrderPane({ params }: { params: OrderParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary, scroll, openSheet } = useOrderEditor();
  const customer = useRecord('customer', summary.data.customerId);

  useEffect(() => {
    if (params.scrollTarget) {
      scroll.scrollToTarget(params.scrollTarget);
    }
  }, [params, scroll]);

  return (
    <Screen testID="order-screen">
      <Header
        title={customer?.data.name ?? t('orders.title')}
        subtitle={summary.reference}
        onBack={navigation.goBack}
        actions={
          <IconButton
            testID="order-menu-button"
            icon={Ellipsis}
            label={t('common.more')}
            onPress={() => openSheet({ name: 'orderMenu' })}
          />
        }
      />
      <ScreenScrollView
        ref={scroll.scrollViewRef}
        maxWidth={sizes.contentMaxWidth}
      >
        <View
          ref={scroll.contentRef}
          collapsable={false}
          style={styles.content}
        >
          <StatusStepper />
          <OrderBanners />
          <SpaceList />
          <View style={styles.closingSections}>
            <TotalsSection />
            <PaymentsSection />
            <NextStatusButton />
          </View>
        </View>
      </ScreenScrollView>
      <OrderFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  content: { gap: spacing.sm },
  closingSections: { gap: spacing.lg, marginTop: spacing.sm },
});
