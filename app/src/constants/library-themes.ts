import { DefaultTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { colors, fonts } from './theme';

/** Laid over Paper's default theme by `useTheme`: importing that theme by name would bundle all of Paper. */
export const paperTheme = {
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    primary: colors.action,
    primaryContainer: colors.actionTint,
    background: colors.page,
    surface: colors.page,
    surfaceVariant: colors.track,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    outline: colors.inputOutline,
    outlineVariant: colors.hairline,
    error: colors.error,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.action, background: colors.page, text: colors.text },
};
