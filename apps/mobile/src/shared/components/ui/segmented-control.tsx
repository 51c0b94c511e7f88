import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionFeedback } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { Text } from './text';

const MAX_SEGMENTS = 3;
const MAX_LARGE_TEXT_SEGMENTS = 2;

const appearances = {
  segments: {
    listClassName: 'rounded-card bg-muted p-1',
    selected: { className: 'grow bg-raised px-3', color: 'text' },
    unselected: { className: 'grow bg-transparent px-3', color: 'mutedText' },
  },
  chips: {
    listClassName: 'gap-2',
    selected: { className: 'bg-primary px-4', color: 'onPrimary' },
    unselected: { className: 'bg-muted px-4', color: 'text' },
  },
} as const;

type SegmentedControlProps<Value> = {
  /** `shortLabel` replaces the label where space is short. */
  options: { value: Value; label: string; shortLabel?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Too many options for one line become chips. They wrap rather than scroll, so that none is hidden. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const { isLargeText } = useTheme();
  const hasChips = options.length > (isLargeText ? MAX_LARGE_TEXT_SEGMENTS : MAX_SEGMENTS);
  const appearance = hasChips ? appearances.chips : appearances.segments;
  return (
    <View role="tablist" className={`flex-row flex-wrap ${appearance.listClassName}`}>
      {options.map(({ value, label, shortLabel }) => {
        const isSelected = value === selectedValue;
        const { className, color } = isSelected ? appearance.selected : appearance.unselected;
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
            className={`min-h-tile max-w-full items-center justify-center rounded-input py-1 active:opacity-60 ${className}`}
          >
            <Text
              variant="labelStrong"
              color={color}
              align="center"
              numberOfLines={shortLabel ? 1 : undefined}
            >
              {hasChips || isLargeText ? (shortLabel ?? label) : label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
