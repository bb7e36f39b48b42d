import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, palette } from '@/theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.action,
    onPrimary: palette.onAction,
    primaryContainer: palette.selected,
    onPrimaryContainer: palette.onSelected,
    background: palette.page,
    surface: palette.page,
    onSurface: palette.text,
    surfaceVariant: palette.card,
    onSurfaceVariant: palette.secondaryText,
    inverseSurface: palette.text,
    inverseOnSurface: palette.page,
    outline: palette.border,
    outlineVariant: palette.hairline,
    error: palette.error,
    backdrop: palette.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level2: palette.raised, level3: palette.page },
  },
};
