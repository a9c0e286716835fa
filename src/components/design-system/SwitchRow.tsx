import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../theme/theme';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID: string;
}

/** A row that is one switch control, so its whole width is the touch target. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  testID,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
