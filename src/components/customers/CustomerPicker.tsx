import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  createCustomerData,
  createCustomerIndex,
  searchCustomers,
} from '../../domain/customers/customers';
import { TEXT_LIMITS } from '../../domain/validation';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/theme';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  SearchField,
  Text,
  useSaveFeedback,
} from '../design-system';

export interface CustomerPickerProps {
  onSelect: (customerId: string) => void;
  /** Offers "No customer". */
  onClear?: () => void;
  /** Lists no customer for an empty query. */
  isQueryRequired?: boolean;
}

/** Finds a customer, or creates one from the typed name. It fills a tall sheet. */
export function CustomerPicker({
  onSelect,
  onClear,
  isQueryRequired = false,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const { recordStore } = useAccountServices();
  const runSave = useSaveFeedback();
  const customers = useRecords('customer');
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const index = useMemo(
    () =>
      createCustomerIndex(
        customers.filter(customer => !customer.data.archived),
      ),
    [customers],
  );
  const typedName = query.trim();
  const isListHidden = isQueryRequired && !typedName;

  async function createCustomer(): Promise<void> {
    setIsCreating(true);
    await runSave(async () => {
      const customer = await recordStore.createRecord(
        'customer',
        createCustomerData(typedName),
      );
      onSelect(customer.id);
    });
    setIsCreating(false);
  }

  return (
    <View style={[styles.picker, { paddingHorizontal: margin }]}>
      <SearchField
        testID="customer-picker-search"
        label={t('customers.picker.search')}
        maxLength={TEXT_LIMITS.name}
        value={query}
        onChangeText={setQuery}
      />
      {typedName ? (
        <Button
          testID="customer-picker-create"
          variant="secondary"
          size="small"
          icon={UserPlus}
          label={t('customers.picker.create', { name: typedName })}
          isLoading={isCreating}
          onPress={createCustomer}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('customers.picker.hint')}
        </Text>
      )}
      <FlashList
        data={isListHidden ? [] : searchCustomers(index, query)}
        keyExtractor={customer => customer.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          isListHidden ? (
            <EmptyState
              testID="customer-picker-hidden"
              icon={Users}
              title={t('customers.picker.hiddenTitle')}
              message={t('customers.picker.hiddenMessage')}
            />
          ) : null
        }
        ListHeaderComponent={
          onClear && (
            <ListRow
              testID="customer-picker-clear"
              icon={UserX}
              title={t('customers.picker.clear')}
              trailing={null}
              onPress={onClear}
            />
          )
        }
        renderItem={({ item: { id, data } }) => (
          <ListRow
            testID="customer-picker-row"
            leading={<Avatar name={data.name} size={40} />}
            title={data.name}
            subtitle={
              data.address ?? data.phone ?? t(`customers.type.${data.type}`)
            }
            onPress={() => onSelect(id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.sm },
});
