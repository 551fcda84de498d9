import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';

import {createTheme, type Theme} from '../styles/theme';
import {usePreferences} from './PreferencesContext';

// The default serves the screens that show before the preferences are read.
const ThemeContext = createContext(
  createTheme({isDark: false, highContrast: false, textSize: 'medium'}),
);

export function ThemeProvider({children}: {children: ReactNode}) {
  const {theme: choice, highContrast, textSize} = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const isDark = (choice === 'auto' ? systemScheme : choice) === 'dark';
  const theme = useMemo(
    () => createTheme({isDark, highContrast, textSize}),
    [isDark, highContrast, textSize],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
