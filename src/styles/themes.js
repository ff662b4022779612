// The tokens, in the shapes that react-native-paper and React Navigation take.
import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';
import { colors } from './tokens.js';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.brightAccent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    inverseSurface: colors.control,
    inverseOnSurface: colors.text,
    inversePrimary: colors.brightAccent,
    backdrop: colors.scrim,
    error: colors.danger,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.brightAccent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.brightAccent,
  },
};
