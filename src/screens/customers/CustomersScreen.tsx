import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  Screen,
  SegmentedControl,
} from '../../components/design-system';
import { OrderList } from '../../components/orders/OrderList';
import { useStartOrder } from '../../components/orders/useStartOrder';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/theme';
import { CustomerBrowser } from './CustomerBrowser';

const SEGMENTS = ['customers', 'orders'] as const;

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { margin, isTablet } = useLayout();
  const { startOrder, sheets } = useStartOrder();
  const [segment, setSegment] =
    useState<(typeof SEGMENTS)[number]>('customers');

  const addButton =
    segment === 'customers' ? (
      <IconButton
        testID="customers-add"
        icon={Plus}
        label={t('customers.add')}
        onPress={() => navigation.navigate('CustomerForm', {})}
      />
    ) : (
      <IconButton
        testID="orders-add"
        icon={Plus}
        label={t('customers.addOrder')}
        onPress={() => startOrder()}
      />
    );

  return (
    <Screen testID="customers-screen">
      <Header title={t('customers.title')} actions={addButton} />
      <View style={[styles.segments, { paddingHorizontal: margin }]}>
        <SegmentedControl
          testID="customers-segment"
          options={SEGMENTS.map(value => ({
            value,
            label: t(`customers.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
          style={isTablet && styles.tabletSegments}
        />
      </View>
      {segment === 'customers' ? <CustomerBrowser /> : <OrderList />}
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: spacing.sm },
  tabletSegments: { width: sizes.listPaneWidth },
});
