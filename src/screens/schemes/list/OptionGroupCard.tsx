import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Text,
  Touchable,
} from '../../../components/design-system';
import { SchemePicture } from '../../../components/schemes/SchemePicture';
import { useSchemeCaption } from '../../../components/schemes/useSchemeCaption';
import {
  getOptionLabel,
  type OptionGroup,
} from '../../../domain/schemes/options';
import { getRoomName } from '../../../domain/schemes/roomName';
import { joinTextParts } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { radii, spacing } from '../../../theme/theme';

const MIN_SIDE_BY_SIDE_WIDTH_PT = 560;
/** In a narrower card, the button's icon would make the caption wrap. */
const MIN_ICON_WIDTH_PT = 350;

interface OptionGroupCardProps {
  group: OptionGroup;
  onOpen: (schemeId: string) => void;
  onCompare: () => void;
}

/** A room's options: the latest large above the others on a phone, all side by side where they fit. */
export function OptionGroupCard({
  group: { options, latest },
  onOpen,
  onCompare,
}: OptionGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, hasLargeText } = useLayout();
  const caption = useSchemeCaption(latest);
  const isSideBySide = contentWidth >= MIN_SIDE_BY_SIDE_WIDTH_PT;
  const columnCount = options.length <= 4 ? options.length : 3;

  return (
    <Card testID="option-group" style={styles.card}>
      {!isSideBySide && (
        <Touchable
          testID="option-group-latest"
          aria-label={latest.data.name}
          onPress={() => onOpen(latest.id)}
          style={styles.cell}
        >
          <SchemePicture
            scheme={latest}
            size="full"
            isBadgeHidden
            style={styles.widePicture}
          />
        </Touchable>
      )}
      <View style={styles.header}>
        <View style={[styles.title, hasLargeText && styles.fullWidth]}>
          <Text
            variant={isSideBySide ? 'title' : 'bodyMedium'}
            numberOfLines={1}
          >
            {getRoomName(latest.data, options)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinTextParts([
              caption,
              t('schemes.optionCount', { count: options.length }),
            ])}
          </Text>
        </View>
        <Button
          testID="option-group-compare"
          variant="secondary"
          size="small"
          icon={contentWidth >= MIN_ICON_WIDTH_PT ? Columns2 : undefined}
          label={t('schemes.compare.action')}
          onPress={onCompare}
        />
      </View>
      <View style={styles.options}>
        {options.map((option, index) => (
          <Touchable
            key={index}
            testID="scheme-option"
            aria-label={joinTextParts([
              getOptionLabel(index),
              option.data.name,
            ])}
            onPress={() => onOpen(option.id)}
            style={[
              styles.cell,
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
            ]}
          >
            <SchemePicture
              scheme={option}
              size={isSideBySide ? 'full' : 'thumbnail'}
              optionLabel={getOptionLabel(index)}
              style={styles.widePicture}
            />
            {isSideBySide && (
              <Text variant="label" numberOfLines={1} style={styles.optionName}>
                {option.data.name}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.lg,
    padding: spacing.xs,
    borderRadius: radii.sheet,
  },
  cell: { padding: spacing.xs },
  widePicture: { aspectRatio: 1.6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  title: { flex: 1 },
  fullWidth: { minWidth: '100%' },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  optionName: { marginTop: spacing.sm, marginHorizontal: spacing.sm },
});
