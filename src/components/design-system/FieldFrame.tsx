import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/theme';
import { useInvalidFields, type ViewInstance } from './InvalidFieldsProvider';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** The label is then only announced by screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  hint,
  style,
  testID,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const frameRef = useRef<ViewInstance>(null);
  const invalidFrames = useInvalidFields()?.frames;

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return;
    }
    invalidFrames?.add(frame);
    return () => {
      invalidFrames?.delete(frame);
    };
  }, [error, invalidFrames]);

  return (
    <View ref={frameRef} style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text
          testID={`${testID}-error`}
          role="alert"
          variant="caption"
          color="danger"
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  readOnly: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
  },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
