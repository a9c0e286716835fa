import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  notifyManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { render, type RenderResult } from '@testing-library/react-native';
import {
  createRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../components/design-system';
import { ServicesContext } from '../context/ServicesContext';
import { SessionManager } from '../services/session/SessionManager';
import '../translations/i18n';
import type { InMemoryPlatformServices } from './createInMemoryPlatformServices';
import {
  createTestAccountServices,
  type TestAccountServices,
} from './createTestAccountServices';

const Stack = createNativeStackNavigator();

// By default a query reports its result from a timer, after the `act` scope that started it.
notifyManager.setScheduler(queueMicrotask);

interface RenderOptions {
  /** Services that the test has already seeded. */
  services?: TestAccountServices;
  platform?: InMemoryPlatformServices;
}

interface ProvidersResult extends RenderResult {
  services: TestAccountServices;
  platform: InMemoryPlatformServices;
  sessionManager: SessionManager;
  /** Receives each action that leaves the screen, such as `{ type: 'NAVIGATE', payload: { name, params } }`. */
  onNavigate: jest.Mock;
}

/** Renders `element` as the only screen of a signed-in app. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<ProvidersResult> {
  const services =
    options.services ?? (await createTestAccountServices(options.platform));
  const { platform } = services;
  const sessionManager = new SessionManager(platform, { apiUrl: '' });
  const sessionState = { status: 'signedIn', services } as const;
  const contextValue = {
    platform,
    sessionManager,
    sessionState,
    accountServices: services,
  };
  const onNavigate = jest.fn();
  // An infinite `gcTime` starts no timer, which would keep Jest running.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false },
      mutations: { gcTime: Infinity },
    },
  });

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <GestureHandlerRootView>
        <QueryClientProvider client={queryClient}>
          <ServicesContext value={contextValue}>
            <NavigationContainer onUnhandledAction={onNavigate}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Test">
                  {() => <OverlayProvider>{children}</OverlayProvider>}
                </Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </ServicesContext>
        </QueryClientProvider>
      </GestureHandlerRootView>
    );
  }

  const result = await render(element, { wrapper: Providers });
  return Object.assign(result, {
    services,
    platform,
    sessionManager,
    onNavigate,
  });
}

/** Calls `useHook` in a screen of a signed-in app. `result.current` is its latest value. */
export async function renderHookWithProviders<Value>(
  useHook: () => Value,
  options?: RenderOptions,
): Promise<ProvidersResult & { result: RefObject<Value | null> }> {
  const result = createRef<Value>();
  function HookHost(): null {
    result.current = useHook();
    return null;
  }
  return Object.assign(await renderWithProviders(<HookHost />, options), {
    result,
  });
}
