import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, useTheme } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';

const variants = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-muted', color: 'text' },
  soft: { className: 'bg-muted', color: 'primary' },
  plain: { className: '', color: 'primary' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
  onBrand: { className: 'bg-on-brand', color: 'brand' },
} satisfies Record<string, { className: string; color: ColorName }>;

const disabledVariant = { className: 'bg-muted', color: 'mutedText' } as const;

const sizeClassNames = {
  regular: 'min-h-button min-w-24 px-4',
  compact: 'min-h-touch px-4',
  inline: 'min-h-touch',
};

/** Widens a short label such as "All" to a full touch target. */
const INLINE_HIT_SLOP = { left: 16, right: 16 };

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  /** `inline` has no side padding, so a plain button lines up with the text around it. */
  size?: keyof typeof sizeClassNames;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous out of context. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { className, color } = isDisabled ? disabledVariant : variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      hitSlop={size === 'inline' ? INLINE_HIT_SLOP : undefined}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70 ${sizeClassNames[size]} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && !isLargeText && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align={size === 'inline' ? 'left' : 'center'}>
        {label}
      </Text>
    </Pressable>
  );
}

const iconButtonVariants = {
  plain: variants.plain.className,
  secondary: variants.secondary.className,
  primary: variants.primary.className,
};

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconButtonVariants;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isLoading = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      className={`h-touch w-touch items-center justify-center rounded-full active:opacity-60 ${iconButtonVariants[variant]}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size="large" />
      )}
    </Pressable>
  );
}
