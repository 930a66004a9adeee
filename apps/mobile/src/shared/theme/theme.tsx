import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type ColorToken = keyof typeof palette.light;

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Record<ColorToken, string> } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: palette[scheme] };
}

function createVariables(scheme: ColorScheme) {
  const entries = Object.entries(palette[scheme]);
  return vars(Object.fromEntries(entries.map(([token, color]) => [`--color-${token}`, color])));
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

/** Defines the variables behind the color classes. The app's root and every modal need one. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      {children}
    </View>
  );
}
