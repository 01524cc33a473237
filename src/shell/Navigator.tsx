import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {
  type ComponentType,
  createElement,
  memo,
  type ReactElement,
  useMemo,
  useState,
} from 'react';
import { Platform } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Layer } from '@/components/sheets/Layer';
import { SheetHost } from '@/components/sheets/SheetHost';
import { ToastHost } from '@/components/toast/ToastHost';
import { CrashPage, CrashScreen } from '@/features/crash/Crash';
import { layout, useTheme } from '@/styles';

import { AddressKeeper } from './AddressKeeper';
import { HOME, type Place, stackOf } from './links';
import { type RouteName, ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A browser would otherwise lay out the screen behind again, each time that it is uncovered.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

const Content = memo(function Content({ route }: { route: Place }): ReactElement {
  return createElement(ROUTES[route.name as RouteName].screen() as ComponentType, route.params);
});

function Scene({ route }: { route: Place }): ReactElement {
  return (
    <Layer inFront={useIsFocused()} style={layout.fill}>
      <ErrorBoundary Fallback={route.name === HOME.name ? CrashScreen : CrashPage}>
        <Content route={route} />
      </ErrorBoundary>
    </Layer>
  );
}

const Screens = memo(function Screens(): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {Object.keys(ROUTES).map((name) => (
        <Stack.Screen key={name} name={name} component={Scene} />
      ))}
    </Stack.Navigator>
  );
});

/** The stack of screens, which starts on `links`, with the toast and the sheets over it. */
export function Navigator({ links }: { links: readonly string[] }): ReactElement {
  const { scheme, colors } = useTheme();
  const [initialState] = useState(() => ({ routes: stackOf(links) }));
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <ToastHost>
          <Screens />
        </ToastHost>
        <AddressKeeper />
      </SheetHost>
    </NavigationContainer>
  );
}
