import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {useMemo} from 'react';

import {useLock} from '../context/LockContext';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {RootStack} from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const {splashScreen} = useServices();
  const {lockedRoutes} = useLock();
  const {colors, isDark} = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.page},
    };
  }, [colors, isDark]);

  return (
    <>
      <StatusBar style={colors.onFill === '#ffffff' ? 'light' : 'dark'} />
      <Navigation
        theme={navigationTheme}
        initialState={lockedRoutes ? {routes: lockedRoutes} : undefined}
        documentTitle={{enabled: false}}
        onReady={() => splashScreen.hide()}
      />
    </>
  );
}
