import type { ReactElement, ReactNode } from 'react';
import { DialogProvider } from './DialogProvider';
import { OverlayHost } from './OverlayHost';
import { ToastProvider } from './ToastProvider';

/** Draws dialogs above the screens and their sheets, and toasts above dialogs. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ToastProvider>
      <OverlayHost>
        <DialogProvider>{children}</DialogProvider>
      </OverlayHost>
    </ToastProvider>
  );
}
