import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonShape } from '@/shared/components/ui/skeleton';

export function NewsSkeleton({ itemCount }: { itemCount: number }): ReactNode {
  return Array.from({ length: itemCount }, (_, index) => (
    <View key={index} className="gap-3 py-2">
      <SkeletonShape shape="caption" />
      <View className="h-5 w-4/5 rounded-full bg-muted" />
      <View className="h-3.5 rounded-full bg-muted" />
      <View className="h-3.5 w-3/5 rounded-full bg-muted" />
    </View>
  ));
}
