import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

/** Draws dialogs above the screens and their sheets, and toasts above dialogs. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ToastProvider>
      <PortalProvider>
        <DialogProvider>{children}</DialogProvider>
      </PortalProvider>
    </ToastProvider>
  );
}
