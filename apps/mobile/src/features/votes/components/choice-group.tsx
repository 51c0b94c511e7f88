import type { Choice } from '@kalitka/api-types';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { playSelectionFeedback } from '@/shared/lib/haptics';
import { useTheme } from '@/shared/theme/theme';

import { CHOICES } from '../lib/vote-rules';

// The check mark takes the place of padding, so that selecting an option moves no other.
const optionStyles = {
  enabled: {
    selected: { className: 'bg-primary px-0.5', color: 'onPrimary' },
    unselected: { className: 'bg-muted px-3.5', color: 'text' },
  },
  disabled: {
    selected: { className: 'bg-primary-soft px-0.5', color: 'primary' },
    unselected: { className: 'bg-muted px-3.5 opacity-60', color: 'mutedText' },
  },
} as const;

type ChoiceGroupProps = {
  /** The question, for screen readers. */
  label: string;
  selectedChoice: Choice | undefined;
  isDisabled: boolean;
  onSelect: (choice: Choice) => void;
};

export function ChoiceGroup({
  label,
  selectedChoice,
  isDisabled,
  onSelect,
}: ChoiceGroupProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const styles = isDisabled ? optionStyles.disabled : optionStyles.enabled;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={isLargeText ? 'gap-2' : 'flex-row flex-wrap gap-1.5'}
    >
      {CHOICES.map((choice) => {
        const isSelected = choice === selectedChoice;
        const { className, color } = isSelected ? styles.selected : styles.unselected;
        return (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playSelectionFeedback();
              onSelect(choice);
            }}
            className={`min-h-button min-w-20 grow flex-row items-center justify-center gap-1.5 rounded-input py-2 active:opacity-70 ${className}`}
          >
            {isSelected && <Icon icon={Check} color={color} size="small" />}
            <Text variant="labelStrong" color={color}>
              {t(`votes.choices.${choice}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
