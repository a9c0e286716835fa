import {
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/theme';
import { useSheetLayout } from '../context/SheetLayoutContext';

/** The height of a field's label, which stays visible above the focused input. */
const FIELD_LABEL_HEIGHT_PT = 28;

/** A sheet's scrolling body. When the keyboard shortens it, it scrolls to the focused field. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const { margin } = useLayout();
  const { isKeyboardOpen } = useSheetLayout();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  // `SheetFrame` pads the safe area, which serves as the bottom margin where there is one.
  const paddingBottom =
    isKeyboardOpen || insets.bottom < spacing.md ? spacing.md : 0;

  function scrollToFocusedField(): void {
    if (isKeyboardOpen && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: y - FIELD_LABEL_HEIGHT_PT }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingHorizontal: margin, paddingBottom }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
});
