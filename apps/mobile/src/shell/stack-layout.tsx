import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/shared/theme/theme';

/** A stack whose screens draw their own headers. */
export function StackLayout({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}
