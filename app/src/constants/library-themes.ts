import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts } from './theme';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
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
