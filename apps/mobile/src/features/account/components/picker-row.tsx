import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Sheet } from '@/shared/components/ui/sheet';
import { Text } from '@/shared/components/ui/text';
import { playSelectionFeedback } from '@/shared/lib/haptics';

type PickerRowProps<Value> = {
  title: string;
  icon: LucideIcon;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  /** Shown at the end of the row. */
  valueLabel: string;
  onSelect: (value: Value) => void;
};

/** A setting whose options open in a sheet. */
export function PickerRow<Value extends string>({
  title,
  icon,
  options,
  selectedValue,
  valueLabel,
  onSelect,
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    playSelectionFeedback();
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Row
        title={title}
        leading={<IconTile icon={icon} />}
        trailing={
          <Text variant="label" color="mutedText">
            {valueLabel}
          </Text>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {options.map(({ value, label }) => (
            <PickerOption
              key={value}
              label={label}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

type PickerOptionProps = { label: string; isSelected: boolean; onPress: () => void };

function PickerOption({ label, isSelected, onPress }: PickerOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-input flex-row items-center justify-between gap-3 rounded-input px-4 py-2 active:opacity-60 ${isSelected ? 'bg-primary-soft' : 'bg-muted'}`}
    >
      <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
