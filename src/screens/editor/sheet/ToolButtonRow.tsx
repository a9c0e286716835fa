import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  type IconComponent,
} from '../../../components/design-system';
import { colors, radii, sizes, spacing } from '../../../theme/theme';

export interface ToolButton {
  icon: IconComponent;
  label: string;
  /** Omitted on a button that performs an action instead of making a choice. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  testID: string;
}

/** Labelled icon buttons that share the sheet's width. */
export function ToolButtonRow({
  buttons,
}: {
  buttons: readonly ToolButton[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        ({ icon, label, isSelected, isDisabled, onPress, testID }) => (
          <Touchable
            key={testID}
            testID={testID}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Icon icon={icon} color={isSelected ? 'textInverse' : 'text'} />
            </View>
            <Text
              variant="tab"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
    paddingBottom: spacing.xs,
  },
  button: { flex: 1, gap: spacing.xs },
  tile: {
    height: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { backgroundColor: colors.primary },
});
