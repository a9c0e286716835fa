import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import designRoom from '../../../assets/images/design-room.jpg';
import archedWindow from '../../../assets/sample-rooms/arched-window.jpg';
import bedroom from '../../../assets/sample-rooms/bedroom.jpg';
import {
  EmptyState,
  NoSearchResults,
  ScreenScrollView,
  Text,
} from '../../../components/design-system';
import { ConflictNotice } from '../../../components/schemes/ConflictNotice';
import { SchemeTile } from '../../../components/schemes/SchemeTile';
import type { Scheme } from '../../../domain/records';
import { useAccountServices } from '../../../hooks/useAccountServices';
import { useFocusedValue } from '../../../hooks/useFocusedValue';
import { useLayout } from '../../../hooks/useLayout';
import { useRecords } from '../../../hooks/useRecords';
import { spacing } from '../../../theme/theme';
import { OptionGroupCard } from './OptionGroupCard';
import {
  buildCustomerRows,
  buildRecentRows,
  type SchemeRow,
} from './schemeRows';
import { useSchemeSearch } from './useSchemeSearch';

const MIN_COLUMN_WIDTH_PT = 170;
const MIN_LARGE_COLUMN_WIDTH_PT = 240;
const TILE_GAP = spacing.md;

interface SchemeListProps {
  query: string;
  isByCustomer: boolean;
  onAdd: () => void;
  onCompare: (schemes: readonly Scheme[]) => void;
}

export function SchemeList({
  query,
  isByCustomer,
  onAdd,
  onCompare,
}: SchemeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordStore } = useAccountServices();
  const { margin, contentWidth, tabBarInset, isTablet, hasLargeText } =
    useLayout();
  const { matches, customersById } = useSchemeSearch(
    useFocusedValue(useRecords('scheme')),
    query,
  );
  const minColumnWidth =
    isTablet || hasLargeText ? MIN_LARGE_COLUMN_WIDTH_PT : MIN_COLUMN_WIDTH_PT;
  const columnCount = Math.max(
    hasLargeText ? 1 : 2,
    Math.floor(contentWidth / minColumnWidth),
  );

  const isSearching = query.trim() !== '';
  const rows = useMemo(() => {
    const input = {
      schemes: matches,
      columnCount,
      // Matches are not grouped: a part of a group would get other option letters.
      findScheme: (id: string) =>
        isSearching ? undefined : recordStore.getRecord('scheme', id),
    };
    return isByCustomer
      ? buildCustomerRows({ ...input, customersById })
      : buildRecentRows(input);
  }, [
    columnCount,
    customersById,
    isByCustomer,
    isSearching,
    matches,
    recordStore,
  ]);

  function openScheme(schemeId: string): void {
    navigation.navigate('SchemeDetail', { schemeId });
  }

  function getSpanWidth(spanColumnCount: number): number {
    return (
      (spanColumnCount * (contentWidth + TILE_GAP)) / columnCount - TILE_GAP
    );
  }

  function renderTiles(schemes: Scheme[]): ReactElement {
    return (
      <View style={[styles.row, styles.tiles]}>
        {schemes.map((scheme, index) => (
          <SchemeTile
            key={index}
            testID="scheme-card"
            scheme={scheme}
            onPress={() => openScheme(scheme.id)}
            style={{ width: getSpanWidth(1) }}
          />
        ))}
      </View>
    );
  }

  function renderRow({ item: row }: { item: SchemeRow }): ReactElement {
    switch (row.type) {
      case 'customers':
        return (
          <View style={styles.row}>
            {row.sections.map(({ customer, schemes }, index) => (
              <View
                key={index}
                style={{ width: getSpanWidth(schemes.length || columnCount) }}
              >
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={1}
                  style={styles.customerName}
                >
                  {customer?.data.name ?? t('schemes.noCustomer')}
                </Text>
                {schemes.length > 0 && renderTiles(schemes)}
              </View>
            ))}
          </View>
        );
      case 'options':
        return (
          <OptionGroupCard
            group={row.group}
            onOpen={openScheme}
            onCompare={() => onCompare(row.group.options)}
          />
        );
      case 'tiles':
        return renderTiles(row.schemes);
    }
  }

  if (rows.length === 0) {
    return (
      <ScreenScrollView hasTabBar>
        {isSearching ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            testID="schemes-empty"
            images={[bedroom, designRoom, archedWindow]}
            title={t('schemes.empty.title')}
            message={t('schemes.empty.message')}
            actions={[
              {
                testID: 'schemes-empty-add',
                label: t('schemes.empty.add'),
                onPress: onAdd,
              },
            ]}
          />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      testID="scheme-list"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: margin,
        paddingBottom: tabBarInset,
      }}
      ListHeaderComponent={<ConflictNotice style={styles.notice} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
  customerName: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tiles: { marginBottom: spacing.lg },
});
