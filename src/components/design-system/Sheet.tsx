import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/theme';
import { FieldScrollView } from './FieldScrollView';
import { SheetContainer, type SheetContainerProps } from './SheetContainer';

interface SheetBodyProps {
  children: ReactNode;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

export function SheetBody({ children, footer }: SheetBodyProps): ReactElement {
  const { margin } = useLayout();
  return (
    <>
      <FieldScrollView
        contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
      >
        {children}
      </FieldScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingHorizontal: margin }]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

/** A modal sheet whose content scrolls. A virtualised list goes in `SheetContainer` instead. */
export function Sheet({
  children,
  footer,
  ...containerProps
}: SheetContainerProps & SheetBodyProps): ReactElement {
  return (
    <SheetContainer {...containerProps}>
      <SheetBody footer={footer}>{children}</SheetBody>
    </SheetContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
