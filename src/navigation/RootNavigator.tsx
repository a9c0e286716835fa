import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SheetHost } from '../components/design-system';
import { useSession } from '../hooks/useSession';
import { authRoutes } from '../screens/auth/routes';
import { cameraRoutes } from '../screens/camera/routes';
import { customerRoutes } from '../screens/customers/routes';
import { editorRoutes } from '../screens/editor/routes';
import { libraryRoutes } from '../screens/library/routes';
import { orderRoutes } from '../screens/orders/routes';
import { productRoutes } from '../screens/products/routes';
import { quoteRoutes } from '../screens/quote/routes';
import { schemeRoutes } from '../screens/schemes/routes';
import { accountRoutes } from '../screens/settings/account/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { colors } from '../theme/theme';
import { HomeTabs } from './HomeTabs';

function useIsSignedIn(): boolean {
  return useSession().status === 'signedIn';
}

function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, statusBarStyle: 'dark' },
  // A screen hosts its own sheets, so a screen opened from a sheet covers that sheet.
  screenLayout: ({ options, children }) => (
    <SheetHost initialGestureEnabled={options.gestureEnabled}>
      {children}
    </SheetHost>
  ),
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Home: HomeTabs,
        ...accountRoutes,
        ...cameraRoutes,
        ...customerRoutes,
        ...editorRoutes,
        ...libraryRoutes,
        ...orderRoutes,
        ...productRoutes,
        ...quoteRoutes,
        ...schemeRoutes,
        ...settingsRoutes,
      },
    },
    SignedOut: { if: useIsSignedOut, screens: authRoutes },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactElement | null {
  const { status } = useSession();
  return status === 'restoring' ? null : (
    <Navigation theme={NAVIGATION_THEME} />
  );
}
