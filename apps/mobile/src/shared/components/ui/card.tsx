import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** For content that reads as one unit. Cards never nest. */
export function Card({ children }: PropsWithChildren): ReactNode {
  return <View className="gap-3 rounded-card border border-border bg-surface p-5">{children}</View>;
}
