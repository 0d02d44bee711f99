import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useSettingsStore } from '../store/settings-store.js';
import { buildNavigationTheme, buildPaperTheme } from '../theme/library-themes.js';
import { PALETTES } from '../theme/tokens.js';

function buildTheme(scheme) {
  const colors = PALETTES[scheme];
  const variables = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value]);
  return {
    scheme,
    colors,
    variableStyle: vars(Object.fromEntries(variables)),
    paperTheme: buildPaperTheme(scheme),
    navigationTheme: buildNavigationTheme(scheme),
  };
}

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };
const ThemeContext = createContext(null);

/** Uses Paper's theme provider alone, because PaperProvider would bundle a whole icon font. */
export function ThemeProvider({ children }) {
  const preference = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden" style={theme.variableStyle}>
        <NavigationThemeProvider value={theme.navigationTheme}>
          <PaperThemeProvider theme={theme.paperTheme}>{children}</PaperThemeProvider>
        </NavigationThemeProvider>
      </View>
    </ThemeContext>
  );
}

/** @returns {{ scheme: 'light' | 'dark', colors: typeof PALETTES.light }} */
export function useTheme() {
  return useContext(ThemeContext);
}
