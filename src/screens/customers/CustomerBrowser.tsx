import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  EmptyState,
  NoSearchResults,
  ScreenScrollView,
  SearchField,
} from '../../components/design-system';
import { CUSTOMER_TYPES } from '../../domain/customers/customers';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/theme';
import { CustomerDetail } from './CustomerDetail';
import { CustomerMenu } from './CustomerMenu';
import { CustomerRow } from './CustomerRow';
import { useCustomerList, type CustomerFilter } from './useCustomerList';

/** The customer list. In a wide window, the selected customer's detail is beside it. */
export function CustomerBrowser(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { margin, isWide, isLandscape, tabBarInset } = useLayout();
  const hasFilterRow = isLandscape && !isWide;
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { customers, totalCount, archivedCount } = useCustomerList(
    filter,
    query,
  );
  const selectedCustomer = isWide
    ? customers.find(({ id }) => id === selectedId) ?? customers.at(0)
    : undefined;

  const filterOptions = [
    { value: 'all' as const, label: t('common.all') },
    ...CUSTOMER_TYPES.map(value => ({
      value,
      label: t(`customers.type.${value}`),
    })),
    ...(archivedCount > 0 || filter === 'archived'
      ? [{ value: 'archived' as const, label: t('customers.archived') }]
      : []),
  ];

  function openCustomer(customerId: string): void {
    if (isWide) {
      setSelectedId(customerId);
    } else {
      navigation.navigate('CustomerDetail', { customerId });
    }
  }

  if (totalCount === 0) {
    return (
      <ScreenScrollView hasTabBar>
        <EmptyCustomerList filter="all" />
      </ScreenScrollView>
    );
  }

  return (
    <View style={styles.panes}>
      <View
        style={
          selectedCustomer
            ? [styles.listPane, { marginLeft: margin }]
            : [styles.fill, { marginHorizontal: margin }]
        }
      >
        <View
          style={[
            styles.filters,
            isWide && styles.listPane,
            hasFilterRow && styles.filterRow,
          ]}
        >
          <View style={hasFilterRow && styles.fill}>
            <SearchField
              testID="customers-search"
              label={t('customers.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <View style={hasFilterRow && styles.fill}>
            <ChipGroup<CustomerFilter>
              testID="customers-filter"
              options={filterOptions}
              value={filter}
              onChange={setFilter}
              isWrapped={isWide}
              parentPadding={isWide || hasFilterRow ? 0 : margin}
            />
          </View>
        </View>
        <FlashList
          data={customers}
          keyExtractor={customer => customer.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          showsVerticalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: tabBarInset }}
          ListEmptyComponent={
            query.trim() ? (
              <NoSearchResults query={query} />
            ) : (
              <EmptyCustomerList filter={filter} />
            )
          }
          renderItem={({ item }) => (
            <CustomerRow
              customer={item}
              isSelected={item.id === selectedCustomer?.id}
              onPress={() => openCustomer(item.id)}
            />
          )}
        />
      </View>
      {selectedCustomer && (
        <View key={selectedCustomer.id} style={styles.fill}>
          <CustomerDetail
            customer={selectedCustomer}
            hasTabBar
            menu={<CustomerMenu customer={selectedCustomer} />}
          />
        </View>
      )}
    </View>
  );
}

function EmptyCustomerList({
  filter,
}: {
  filter: CustomerFilter;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filter !== 'all') {
    return (
      <EmptyState
        testID="customers-empty-filter"
        icon={Users}
        title={t('customers.emptyFilter.title')}
        message={t(`customers.emptyFilter.${filter}`)}
      />
    );
  }
  return (
    <EmptyState
      testID="customers-empty"
      icon={Users}
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
      actions={[
        {
          testID: 'customers-empty-add',
          label: t('customers.add'),
          onPress: () => navigation.navigate('CustomerForm', {}),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: sizes.listPaneWidth, marginRight: spacing.sm },
  fill: { flex: 1 },
  filters: { gap: spacing.xs, paddingBottom: spacing.xs },
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
});
