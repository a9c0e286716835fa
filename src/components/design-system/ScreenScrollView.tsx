import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';
import { FieldScrollView } from './FieldScrollView';

interface ScreenScrollViewProps {
  children: ReactNode;
  /** Centres the content in a column of at most this width. */
  maxWidth?: number;
  gap?: number;
  /** Keeps the end of the content clear of the floating tab bar. */
  hasTabBar?: boolean;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A screen's scrolling body, with the screen margins. */
export function ScreenScrollView({
  children,
  maxWidth,
  gap = spacing.lg,
  hasTabBar = false,
  ref,
}: ScreenScrollViewProps): ReactElement {
  const { margin, tabBarInset } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? tabBarInset : insets.bottom + spacing.xl;
  return (
    <FieldScrollView
      ref={ref}
      contentContainerStyle={[
        styles.container,
        { paddingHorizontal: margin, paddingBottom },
      ]}
    >
      <View style={[styles.column, { maxWidth, gap }]}>{children}</View>
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.xs },
  column: { flexGrow: 1, width: '100%' },
});
