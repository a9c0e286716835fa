import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import type { AppConfig } from '../config/AppConfig';
import type { PlatformServices } from '../platform/PlatformServices';
import type { AccountServices } from '../services/session/AccountServices';
import { SessionManager } from '../services/session/SessionManager';
import { ServicesContext } from './ServicesContext';

interface ServicesProviderProps {
  platform: PlatformServices;
  config: AppConfig;
  children: ReactNode;
}

function createQueryClient(): QueryClient {
  // Offline, a request fails with a message instead of waiting for a connection.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ServicesProvider({
  platform,
  config,
  children,
}: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [sessionManager] = useState(() => new SessionManager(platform, config));
  const sessionState = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );

  const [accountServices, setAccountServices] =
    useState<AccountServices | null>(null);
  if (
    sessionState.status === 'signedIn' &&
    sessionState.services !== accountServices
  ) {
    setAccountServices(sessionState.services);
  }

  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.close();
    };
  }, [sessionManager]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        accountServices?.syncEngine.reconnect();
      }
    });
    return () => subscription.remove();
  }, [accountServices]);

  useEffect(() => {
    if (sessionState.status === 'signedOut') {
      queryClient.removeQueries();
    }
  }, [queryClient, sessionState.status]);

  const services = useMemo(
    () => ({ platform, sessionManager, sessionState, accountServices }),
    [platform, sessionManager, sessionState, accountServices],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </QueryClientProvider>
  );
}
