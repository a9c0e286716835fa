import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChipGroup,
  Header,
  IconButton,
  Screen,
  SearchField,
} from '../../components/design-system';
import { RoomSourceSheet } from '../../components/schemes/RoomSourceSheet';
import { useStartDesign } from '../../components/schemes/useStartDesign';
import { MIN_COMPARED_COUNT } from '../../domain/schemes/compare';
import { useDeletedRecords } from '../../hooks/useDeletedRecords';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { sizes, spacing } from '../../theme/theme';
import { useCompareSchemes } from './compare/useCompareSchemes';
import { DeletedSchemeList } from './list/DeletedSchemeList';
import { SchemeList } from './list/SchemeList';

const VIEWS = ['recent', 'byCustomer', 'deleted'] as const;

export function SchemesScreen(): ReactElement {
  const { t } = useTranslation();
  const { margin, isTablet } = useLayout();
  const { startDesign } = useStartDesign();
  const {
    compareSchemes,
    chooseSchemes,
    sheet: compareSheet,
  } = useCompareSchemes();
  const schemes = useRecords('scheme');
  const deletedSchemes = useDeletedRecords('scheme');
  const [view, setView] = useState<(typeof VIEWS)[number]>('recent');
  const [query, setQuery] = useState<string | null>(null);
  const [isChoosingRoom, setIsChoosingRoom] = useState(false);
  const hasSchemes = schemes.length + deletedSchemes.length > 0;
  const isSearching = query !== null;

  const actions = (
    <>
      {hasSchemes && !isTablet && (
        <IconButton
          testID="schemes-search-toggle"
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'common.closeSearch' : 'common.search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      )}
      {schemes.length >= MIN_COMPARED_COUNT && (
        <IconButton
          testID="schemes-compare"
          icon={Columns2}
          label={t('schemes.compare.choose')}
          onPress={() => chooseSchemes(schemes)}
        />
      )}
      <IconButton
        testID="schemes-add"
        icon={Plus}
        label={t('schemes.add')}
        onPress={() => setIsChoosingRoom(true)}
      />
    </>
  );

  return (
    <Screen testID="schemes-screen">
      <Header title={t('schemes.title')} actions={actions} />
      {hasSchemes && (
        <View
          style={[
            styles.filters,
            isTablet && styles.filterRow,
            { paddingHorizontal: margin },
          ]}
        >
          {(isTablet || isSearching) && (
            <SearchField
              testID="schemes-search"
              label={t('schemes.search')}
              autoFocus={!isTablet}
              value={query ?? ''}
              onChangeText={setQuery}
              style={isTablet && styles.tabletSearch}
            />
          )}
          <ChipGroup
            testID="schemes-view"
            options={VIEWS.map(value => ({
              value,
              label: t(`schemes.views.${value}`),
            }))}
            value={view}
            onChange={setView}
            isWrapped={isTablet}
            parentPadding={margin}
          />
        </View>
      )}
      {view === 'deleted' ? (
        <DeletedSchemeList query={query ?? ''} />
      ) : (
        <SchemeList
          key={view}
          query={query ?? ''}
          isByCustomer={view === 'byCustomer'}
          onAdd={() => setIsChoosingRoom(true)}
          onCompare={compareSchemes}
        />
      )}
      <RoomSourceSheet
        title={t('schemes.add')}
        isVisible={isChoosingRoom}
        onClose={() => setIsChoosingRoom(false)}
        onSelect={room => startDesign({ room })}
      />
      {compareSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingBottom: spacing.sm },
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  tabletSearch: { width: sizes.listPaneWidth },
});
