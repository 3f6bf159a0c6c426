import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { type Palette, PALETTES, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('dark');

const variablesOf = (palette: Palette): ReturnType<typeof vars> =>
  vars(Object.fromEntries(Object.entries(palette).map(([tone, color]) => [`--${tone}`, color])));

const VARIABLES = { light: variablesOf(PALETTES.light), dark: variablesOf(PALETTES.dark) };

export const useScheme = (): Scheme => use(SchemeContext);

/** For what takes colours through props. Everything else uses classes such as `bg-card`. */
export const usePalette = (): Palette => PALETTES[useScheme()];

/** Gives colour classes their values. A modal needs its own, as a browser draws it outside the app. */
export function PaletteScope({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}

export function SchemeProvider({
  scheme,
  children,
}: {
  scheme: Scheme;
  children: ReactNode;
}): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <PaletteScope>{children}</PaletteScope>
    </SchemeContext>
  );
}
