import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`; `null` removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  isDisabled,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <View style={styles.text}>
        <Text
          variant={subtitle ? 'bodyMedium' : 'body'}
          color={color}
          numberOfLines={3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          color="textSecondary"
          align="right"
          isNumeric
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
