import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';
import { floatingShadow } from '@/shared/theme/theme';

import { IconButton } from './button';

/** A hidden height below this is only padding. */
const END_TOLERANCE = 12;
/** Less than a page, so that a line under the button is not skipped. */
const SCROLL_STEP_RATIO = 0.7;

/** A sheet's scrolling part. It shows when more is hidden, so that a partial review never looks whole. */
export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const hasMore = contentHeight - viewportHeight - offset > END_TOLERANCE;
  return (
    <View className={`shrink border-b ${hasMore ? 'border-border' : 'border-transparent'}`}>
      <ScrollView
        ref={scrollViewRef}
        testID="sheet-body"
        tabIndex={0}
        className="web:outline-none"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        <View className="gap-3 px-gutter pb-1 pt-6">{children}</View>
      </ScrollView>
      {hasMore && (
        <View className="absolute bottom-2 right-gutter rounded-full" style={floatingShadow}>
          <IconButton
            icon={ChevronDown}
            label={t('common.showMore')}
            variant="primary"
            onPress={() =>
              scrollViewRef.current?.scrollTo({ y: offset + viewportHeight * SCROLL_STEP_RATIO })
            }
          />
        </View>
      )}
    </View>
  );
}
