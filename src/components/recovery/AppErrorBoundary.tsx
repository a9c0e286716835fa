import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { CrashReporter } from '../../platform/PlatformServices';
import { RecoveryScreen } from './RecoveryScreen';

interface AppErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Mounted inside `ServicesProvider`, so that an editor which it unmounts can still write its draft. */
export function AppErrorBoundary({
  crashReporter,
  children,
}: AppErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={error => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
