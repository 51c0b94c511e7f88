import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { usePreferences } from '@/shared/lib/preferences';

import tokens from './tokens.json';
import { useFontScale } from './use-font-scale';

export const { fixedColors, sizes, typography } = tokens;

export const floatingShadow = { boxShadow: `0 6px 20px ${fixedColors.shadow}` };

export type Colors = typeof tokens.colors.light & typeof fixedColors;
export type ColorName = keyof Colors;
export type TextVariant = keyof typeof typography;

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  /** The system's text size, where 1 is the default. */
  fontScale: number;
  /** Whether side-by-side content should stack. */
  isLargeText: boolean;
};

const LARGE_TEXT_SCALE = 1.3;

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider.');
  return theme;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const fontScale = useFontScale();
  const theme = useMemo(
    () => ({
      scheme,
      colors: { ...tokens.colors[scheme], ...fixedColors },
      fontScale,
      isLargeText: fontScale >= LARGE_TEXT_SCALE,
    }),
    [scheme, fontScale],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}

/** Defines the variables behind the colour classes. A Modal renders outside the root and needs its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(tokens.colors[scheme]);
    return vars(Object.fromEntries(entries.map(([name, value]) => [`--color-${name}`, value])));
  }, [scheme]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

/** Scales a variant with the system's text size, up to its limit: large type needs less enlarging. */
export function getTextStyle(
  variant: TextVariant,
  fontScale: number,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { font, size, lineHeight, maxScale } = typography[variant];
  const scale = Math.min(fontScale, maxScale);
  return { fontFamily: font, fontSize: size * scale, lineHeight: lineHeight * scale };
}
