import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionFeedback } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { Text } from './text';

const MAX_FULL_LABELS = 3;

type SegmentedControlProps<Value> = {
  /** `shortLabel` replaces the label where space is short. */
  options: { value: Value; label: string; shortLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Options wrap rather than scroll, so that none is hidden off the screen. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const isCrowded = options.length > (useTheme().isLargeText ? 1 : MAX_FULL_LABELS);
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-card bg-muted p-1">
      {options.map(({ value, label, shortLabel }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={{ top: 2, bottom: 2 }}
            onPress={() => {
              playSelectionFeedback();
              onSelect(value);
            }}
            className={`min-h-tile max-w-full grow items-center justify-center rounded-input px-3 py-1 active:opacity-60 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? 'text' : 'mutedText'}
              align="center"
              numberOfLines={shortLabel ? 1 : undefined}
            >
              {isCrowded ? (shortLabel ?? label) : label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
