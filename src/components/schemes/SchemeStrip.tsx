import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Scheme } from '../../domain/records';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';
import { SchemeTile } from './SchemeTile';

interface SchemeStripProps {
  schemes: readonly Scheme[];
  getNotice?: (scheme: Scheme) => string | undefined;
  onOpen: (schemeId: string) => void;
  /** The test id of each tile. */
  testID: string;
}

/** A horizontal list of schemes that scrolls under the screen margins. */
export function SchemeStrip({
  schemes,
  getNotice,
  onOpen,
  testID,
}: SchemeStripProps): ReactElement {
  const { margin, isTablet, hasLargeText } = useLayout();
  return (
    <FlatList
      horizontal
      data={schemes}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      renderItem={({ item }) => (
        <SchemeTile
          testID={testID}
          scheme={item}
          notice={getNotice?.(item)}
          onPress={() => onOpen(item.id)}
          style={[
            isTablet ? styles.tabletTile : styles.phoneTile,
            hasLargeText && styles.largeTextTile,
          ]}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: spacing.md },
  phoneTile: { width: 156 },
  tabletTile: { width: 216 },
  largeTextTile: { width: 290 },
});
