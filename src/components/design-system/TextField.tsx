import {
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { removeUnstorableCharacters } from '../../domain/text';
import { colors, fonts, sizes, spacing } from '../../theme/theme';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export type TextFieldRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps
  extends FieldFrameProps,
    Omit<TextInputProps, 'style' | 'testID' | 'onBlur' | 'onFocus'> {
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  /** A unit after the text, such as "m". */
  suffix?: string;
  leading?: ReactNode;
  /** An icon button at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldRef>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  style,
  testID,
  value,
  onChangeText,
  onFocus,
  onBlur,
  suffix,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  // In a sheet, `value` arrives through a portal one commit late, which would move the cursor.
  const [state, setState] = useState({ value, text: value });
  if (state.value !== value) {
    setState({ value, text: value });
  }

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      style={style}
      testID={testID}
    >
      <View
        style={[
          inputBoxStyles.box,
          inputBoxStyles.row,
          isFocused && inputBoxStyles.focused,
          Boolean(error) && inputBoxStyles.invalid,
          inputProps.readOnly && inputBoxStyles.readOnly,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          testID={testID}
          value={state.text}
          onChangeText={typedText => {
            const text = removeUnstorableCharacters(typedText);
            setState({ value, text });
            onChangeText(text);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix ? (
          <Text aria-hidden color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Three size fields share a row on a 320 pt phone.
  suffix: { marginLeft: -6, marginRight: -2 },
  withTrailing: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {
    minHeight: 96,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    verticalAlign: 'top',
  },
});
