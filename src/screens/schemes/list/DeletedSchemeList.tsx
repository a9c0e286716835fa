import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  NoSearchResults,
  ScreenScrollView,
} from '../../../components/design-system';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import type { Scheme } from '../../../domain/records';
import {
  countRestoreDays,
  RESTORE_DAY_COUNT,
  selectRestorableSchemes,
} from '../../../domain/schemes/recentlyDeleted';
import { useDeletedRecords } from '../../../hooks/useDeletedRecords';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/theme';
import { useSchemeActions } from '../useSchemeActions';
import { useSchemeSearch } from './useSchemeSearch';

export function DeletedSchemeList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { margin, isWide, tabBarInset } = useLayout();
  const deletedSchemes = useDeletedRecords('scheme');
  const today = useToday();
  const restorableSchemes = useMemo(
    () => selectRestorableSchemes(deletedSchemes, today),
    [deletedSchemes, today],
  );
  const { matches } = useSchemeSearch(restorableSchemes, query);

  if (matches.length === 0) {
    return (
      <ScreenScrollView hasTabBar>
        {query.trim() ? (
          <NoSearchResults query={query} />
        ) : (
          <EmptyState
            testID="deleted-schemes-empty"
            icon={Trash}
            title={t('schemes.deleted.emptyTitle')}
            message={t('schemes.deleted.emptyMessage', {
              count: RESTORE_DAY_COUNT,
            })}
          />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={matches}
      numColumns={isWide ? 2 : 1}
      keyExtractor={scheme => scheme.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: margin - spacing.xs,
        paddingBottom: tabBarInset,
      }}
      renderItem={({ item }) => (
        <DeletedSchemeRow
          scheme={item}
          dayCount={countRestoreDays(item, today)}
        />
      )}
    />
  );
}

function DeletedSchemeRow({
  scheme,
  dayCount,
}: {
  scheme: Scheme;
  dayCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { restoreScheme } = useSchemeActions(scheme);
  return (
    <Card testID="deleted-scheme" style={styles.card}>
      <ListRow
        leading={<SchemePicture scheme={scheme} style={styles.picture} />}
        title={scheme.data.name}
        subtitle={t('schemes.deleted.daysLeft', { count: dayCount })}
        trailing={
          <Button
            testID="deleted-scheme-restore"
            variant="secondary"
            size="small"
            label={t('common.restore')}
            onPress={restoreScheme}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: spacing.xs,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm + 2,
  },
  picture: { width: 88 },
});
