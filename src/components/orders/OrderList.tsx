import { FlashList } from '@shopify/flash-list';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createOrderIndex } from '../../domain/orders/orderList';
import { STATUS_SEQUENCE } from '../../domain/orders/orderStatus';
import type { OrderStatus } from '../../domain/records';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useLayout } from '../../hooks/useLayout';
import { useSearchResults } from '../../hooks/useSearchResults';
import { sizes, spacing } from '../../theme/theme';
import {
  ChipGroup,
  EmptyState,
  NoSearchResults,
  ScreenScrollView,
  SearchField,
  type ChoiceOption,
} from '../design-system';
import { OrderRow } from './OrderRow';
import { OutstandingSummary } from './OutstandingSummary';
import { useOrderEntries } from './useOrderEntries';
import { useStartOrder } from './useStartOrder';

type StatusFilter = OrderStatus | 'all';

const STATUSES: OrderStatus[] = [...STATUS_SEQUENCE, 'cancelled'];
const MIN_COLUMN_WIDTH_PT = 340;

/** Every order, newest first, with a search and a status filter. It fills its parent and sets its own margins. */
export function OrderList(): ReactElement {
  const { t } = useTranslation();
  const { margin, contentWidth, isLandscape, isTablet, tabBarInset } =
    useLayout();
  const { startOrder, sheets } = useStartOrder();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const entries = useFocusedValue(useOrderEntries());
  const [query, setQuery] = useState('');
  const matches = useSearchResults(entries, createOrderIndex, query);
  const visibleEntries = useMemo(
    () => matches.filter(({ status }) => filter === 'all' || status === filter),
    [matches, filter],
  );
  const filterOptions: ChoiceOption<StatusFilter>[] = [
    { value: 'all', label: t('common.all') },
    ...STATUSES.map(value => ({ value, label: t(`orders.status.${value}`) })),
  ];

  if (entries.length === 0) {
    return (
      <ScreenScrollView hasTabBar>
        <EmptyState
          testID="orders-empty"
          icon={ReceiptText}
          title={t('orders.list.emptyTitle')}
          message={t('orders.list.emptyMessage')}
          actions={[
            {
              testID: 'orders-empty-add',
              label: t('orders.list.newOrder'),
              onPress: () => startOrder(),
            },
          ]}
        />
        {sheets}
      </ScreenScrollView>
    );
  }

  return (
    <View testID="order-list" style={styles.fill}>
      <View
        style={[
          styles.filters,
          isLandscape && styles.filterRow,
          { paddingHorizontal: margin },
        ]}
      >
        <SearchField
          testID="orders-search"
          label={t('orders.list.search')}
          value={query}
          onChangeText={setQuery}
          style={(isTablet || isLandscape) && styles.fixedWidthSearch}
        />
        <View style={isLandscape && styles.fill}>
          <ChipGroup
            testID="order-filter"
            options={filterOptions}
            value={filter}
            onChange={setFilter}
            parentPadding={isLandscape ? 0 : margin}
          />
        </View>
      </View>
      <FlashList
        data={visibleEntries}
        numColumns={Math.max(1, Math.floor(contentWidth / MIN_COLUMN_WIDTH_PT))}
        keyExtractor={({ order }) => order.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: margin - spacing.xs,
          paddingBottom: tabBarInset,
        }}
        ListHeaderComponent={<OutstandingSummary entries={visibleEntries} />}
        ListEmptyComponent={
          matches.length === 0 ? (
            <NoSearchResults query={query} />
          ) : (
            <EmptyState
              testID="orders-no-match"
              icon={ReceiptText}
              title={t('orders.list.noMatchTitle')}
              message={t('orders.list.noMatchMessage')}
              actions={[
                {
                  testID: 'orders-show-all',
                  label: t('orders.list.showAll'),
                  onPress: () => setFilter('all'),
                },
              ]}
            />
          )
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <OrderRow order={item.order} customerName={item.customerName} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { gap: spacing.xs },
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fixedWidthSearch: { width: sizes.listPaneWidth },
  cell: { flexGrow: 1, padding: spacing.xs },
});
