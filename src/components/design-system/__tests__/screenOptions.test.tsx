import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import '../../../translations/i18n';
import { ScreenStatusBar, Sheet, SheetHost } from '..';

const Stack = createNativeStackNavigator();

function renderLayout({ options, children }) {
  return (
    <SheetHost initialGestureEnabled={options.gestureEnabled}>
      {children}
    </SheetHost>
  );
}

async function renderScreen(element, routeOptions = {}) {
  const navigationRef = createNavigationContainerRef();
  function Navigator({ children }) {
    return (
      <GestureHandlerRootView>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenLayout={renderLayout}>
            <Stack.Screen name="Test" options={routeOptions}>
              {() => children}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    );
  }
  await render(element, { wrapper: Navigator });
  return () => navigationRef.getCurrentOptions();
}

describe('SheetHost', () => {
  it('disables swipe-back while a sheet is open', async () => {
    const getOptions = await renderScreen(<Sheet title="Note" isVisible />);

    expect(getOptions().gestureEnabled).toBe(false);
  });

  it('enables swipe-back when the sheet closes', async () => {
    const getOptions = await renderScreen(<Sheet title="Note" isVisible />);

    await screen.rerender(<Sheet title="Note" isVisible={false} />);

    expect(getOptions().gestureEnabled).toBe(true);
  });

  it('keeps swipe-back disabled on a route that disables it', async () => {
    const getOptions = await renderScreen(<Sheet title="Note" isVisible />, {
      gestureEnabled: false,
    });

    await screen.rerender(<Sheet title="Note" isVisible={false} />);

    expect(getOptions().gestureEnabled).toBe(false);
  });
});

describe('ScreenStatusBar', () => {
  it('sets the style on the native screen', async () => {
    const getOptions = await renderScreen(
      <ScreenStatusBar appearance="light" />,
    );

    expect(getOptions().statusBarStyle).toBe('light');
  });

  it('restores the dark status bar when it unmounts', async () => {
    const getOptions = await renderScreen(
      <ScreenStatusBar appearance="hidden" />,
    );

    await screen.rerender(null);

    expect(getOptions()).toMatchObject({
      statusBarStyle: 'dark',
      statusBarHidden: false,
    });
  });
});
