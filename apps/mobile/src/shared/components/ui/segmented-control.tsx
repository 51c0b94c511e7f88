import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionFeedback } from '@/shared/lib/haptics';

import { Text } from './text';

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Options wrap rather than scroll, so that none is hidden off the screen. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-card bg-muted p-1">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 2, bottom: 2 }}
            onPress={() => {
              playSelectionFeedback();
              onSelect(value);
            }}
            className={`min-h-tile max-w-full grow items-center justify-center rounded-input px-3 py-1 active:opacity-60 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
          >
            <Text variant="labelStrong" color={isSelected ? 'text' : 'mutedText'} align="center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
