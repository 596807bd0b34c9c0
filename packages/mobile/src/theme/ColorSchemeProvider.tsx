// Supplies the colour tokens of the active scheme to the components below.

import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  heroColors,
  schemeColors,
  type Colors,
  type ColorScheme,
} from './colors';

const SchemeContext = createContext<ColorScheme>('light');
const ColorsContext = createContext<Colors>(schemeColors.light);

interface ColorSchemeProviderProps {
  /** The user's choice, with "system" already resolved. */
  scheme: ColorScheme;
  children: ReactNode;
}

export function ColorSchemeProvider({
  scheme,
  children,
}: ColorSchemeProviderProps): ReactElement {
  return (
    <SchemeContext value={scheme}>
      <ColorsContext value={schemeColors[scheme]}>{children}</ColorsContext>
    </SchemeContext>
  );
}

/** Makes `useColors` return the hero card's tokens for `children`. */
export function HeroColorsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scheme = useScheme();
  return <ColorsContext value={heroColors[scheme]}>{children}</ColorsContext>;
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
