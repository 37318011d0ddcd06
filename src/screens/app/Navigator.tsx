import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { SheetHost, SheetProvider } from '../../ui/sheets';
import { useTheme } from '../../ui/theme';
import { ToastProvider } from '../../ui/toasts';
import { stackRoutes, tabRoutes, type Routes } from '../routes';
import { lazyScreen } from './lazyScreen';
import { TabBar } from './TabBar';
import { useLinks } from './useLinks';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function screensOf(routes: object): { name: string; component: ComponentType }[] {
  const table = routes as Record<string, { load(): Promise<ComponentType> }>;
  return Object.entries(table).map(([name, { load }]) => ({ name, component: lazyScreen(load) }));
}

const tabScreens = screensOf(tabRoutes);
const stackScreens = screensOf(stackRoutes);

function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabScreens.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator({ startsAtHome }: { startsAtHome: boolean }): ReactNode {
  const { colours, dark, reducedMotion } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [dark, colours]);

  return (
    <ToastProvider>
      <SheetProvider>
        <NavigationContainer<Routes>
          {...useLinks(startsAtHome)}
          theme={theme}
          documentTitle={{ enabled: false }}
        >
          {/* Stock headers do not wrap, so each screen draws its title in its own page. */}
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            {stackScreens.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Navigator>
          <SheetHost />
        </NavigationContainer>
      </SheetProvider>
    </ToastProvider>
  );
}
