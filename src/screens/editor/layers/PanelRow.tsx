import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Icon,
  Text,
  type IconComponent,
} from '../../../components/design-system';
import { MediaImage } from '../../../components/media/MediaImage';
import { clamp } from '../../../domain/geometry';
import type { MediaKey } from '../../../domain/records';
import { colors, radii, spacing } from '../../../theme/theme';

const ROW_HEIGHT_PT = 48;
export const MAX_FONT_SCALE = 1.3;

/** Every row has this height, which fits two lines of text. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(ROW_HEIGHT_PT * clamp(fontScale, 1, MAX_FONT_SCALE));
}

interface PanelRowProps extends PropsWithChildren {
  isSelected?: boolean;
  testID?: string;
}

export function PanelRow({
  isSelected,
  testID,
  children,
}: PanelRowProps): ReactElement {
  const height = useRowHeight();
  return (
    <View
      testID={testID}
      style={[styles.row, isSelected && styles.selectedRow, { height }]}
    >
      {children}
    </View>
  );
}

interface RowSummaryProps {
  name: string;
  note?: string;
  imageKey?: MediaKey | null;
  /** Shown when there is no `imageKey`. */
  icon?: IconComponent;
  isDimmed?: boolean;
}

/** The thumbnail and the name that start a row. */
export function RowSummary({
  name,
  note,
  imageKey,
  icon,
  isDimmed,
}: RowSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      {imageKey ? (
        <MediaImage
          mediaKey={imageKey}
          size="thumbnail"
          style={styles.thumbnail}
        />
      ) : (
        <View style={styles.thumbnail}>
          {icon && <Icon icon={icon} color="textOnSecondary" />}
        </View>
      )}
      <View style={styles.text}>
        <Text
          variant="label"
          color={isDimmed ? 'editorTextSecondary' : 'editorText'}
          numberOfLines={note ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {name}
        </Text>
        {note ? (
          <Text
            variant="tab"
            color="editorTextSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.tile },
  selectedRow: { backgroundColor: colors.editorBackground },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.sm,
  },
  thumbnail: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.secondary,
  },
  text: { flex: 1 },
});
