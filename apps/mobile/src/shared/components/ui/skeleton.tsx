import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

const shapeClassNames = {
  caption: 'h-3.5 w-32 rounded-full',
  amount: 'h-10 w-3/5 rounded-tile',
  pill: 'h-button rounded-full',
  card: 'h-[208px] rounded-card',
};

/** Groups placeholders under one "Loading" label for screen readers. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4">
      {children}
    </View>
  );
}

export function SkeletonShape({ shape }: { shape: keyof typeof shapeClassNames }): ReactNode {
  return <View className={`bg-muted ${shapeClassNames[shape]}`} />;
}

export function SkeletonRows({ count }: { count: number }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View>
      {Array.from({ length: count }, (_, index) =>
        isLargeText ? (
          <View key={index} className="gap-3 py-4">
            <View className="h-6 w-4/5 rounded-full bg-muted" />
            <View className="h-6 w-1/2 rounded-full bg-muted" />
          </View>
        ) : (
          <View key={index} className="h-16 flex-row items-center gap-3.5">
            <View className="h-tile w-tile rounded-tile bg-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-4/5 rounded-full bg-muted" />
              <View className="h-3 w-1/2 rounded-full bg-muted" />
            </View>
            <View className="h-3.5 w-16 rounded-full bg-muted" />
          </View>
        ),
      )}
    </View>
  );
}
