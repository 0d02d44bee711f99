import { DefaultTheme } from 'react-native-paper';
import { FONT_FAMILIES, PALETTES } from './tokens.js';

export function buildPaperTheme(scheme) {
  const colors = PALETTES[scheme];
  const elevationLevels = Object.keys(DefaultTheme.colors.elevation);
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.card,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.card])),
    },
  };
}

export function buildNavigationTheme(scheme) {
  const colors = PALETTES[scheme];
  const regular = { fontFamily: FONT_FAMILIES.body, fontWeight: 'normal' };
  const bold = { fontFamily: FONT_FAMILIES.strong, fontWeight: 'normal' };
  return {
    dark: scheme === 'dark',
    fonts: { regular, medium: regular, bold, heavy: bold },
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
