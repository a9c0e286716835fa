import { FlashList } from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  ListRow,
  NoSearchResults,
  SearchField,
  Touchable,
} from '../../../components/design-system';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { useSchemeCaption } from '../../../components/schemes/useSchemeCaption';
import type { Scheme } from '../../../domain/records';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../../domain/schemes/compare';
import { useLayout } from '../../../hooks/useLayout';
import { radii, spacing } from '../../../theme/theme';
import { useSchemeSearch } from '../list/useSchemeSearch';

interface SchemeChecklistProps {
  schemes: readonly Scheme[];
  onSubmit: (schemeIds: string[]) => void;
}

export function SchemeChecklist({
  schemes,
  onSubmit,
}: SchemeChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { margin } = useLayout();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [query, setQuery] = useState('');
  const { matches } = useSchemeSearch(schemes, query);

  function renderScheme({ item: scheme }: { item: Scheme }): ReactElement {
    const isChecked = checkedIds.includes(scheme.id);
    return (
      <Touchable
        testID="compare-picker-row"
        role="checkbox"
        aria-checked={isChecked}
        disabled={
          scheme.isReadOnly ||
          (!isChecked && checkedIds.length === MAX_COMPARED_COUNT)
        }
        onPress={() =>
          setCheckedIds(
            isChecked
              ? checkedIds.filter(id => id !== scheme.id)
              : [...checkedIds, scheme.id],
          )
        }
      >
        <ChecklistRow scheme={scheme} isChecked={isChecked} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.checklist, { paddingHorizontal: margin }]}>
      <SearchField
        testID="compare-picker-search"
        label={t('schemes.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        keyExtractor={scheme => scheme.id}
        renderItem={renderScheme}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoSearchResults query={query} />}
      />
      <Button
        testID="compare-picker-submit"
        label={t('schemes.compare.action')}
        isDisabled={checkedIds.length < MIN_COMPARED_COUNT}
        onPress={() => onSubmit(checkedIds)}
      />
    </View>
  );
}

function ChecklistRow({
  scheme,
  isChecked,
}: {
  scheme: Scheme;
  isChecked: boolean;
}): ReactElement {
  const caption = useSchemeCaption(scheme);
  return (
    <ListRow
      leading={
        <SchemePicture scheme={scheme} isBadgeHidden style={styles.picture} />
      }
      title={scheme.data.name}
      subtitle={caption}
      trailing={
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          color={isChecked ? 'accent' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  checklist: { flex: 1, gap: spacing.sm },
  picture: { width: 72, borderRadius: radii.small },
});
