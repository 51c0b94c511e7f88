import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useTheme } from '@/shared/theme/theme';

import { getInitials } from '../lib/initials';

const sizeStyles = {
  button: { className: 'h-touch w-touch bg-muted', variant: 'bodyStrong', color: 'text' },
  profile: { className: 'h-20 w-20 bg-primary-soft', variant: 'title', color: 'primary' },
} as const;

type AvatarProps = { fullName: string | undefined; size: keyof typeof sizeStyles };

/** Decorative. An icon stands in when there is no name, or when enlarged initials would not fit. */
export function Avatar({ fullName = '', size }: AvatarProps): ReactNode {
  const { isLargeText } = useTheme();
  const { className, variant, color } = sizeStyles[size];
  const initials = isLargeText ? '' : getInitials(fullName);
  return (
    <View aria-hidden className={`items-center justify-center rounded-full ${className}`}>
      {initials ? (
        <Text variant={variant} color={color}>
          {initials}
        </Text>
      ) : (
        <Icon icon={User} color={color} size={size === 'profile' ? 'hero' : 'large'} />
      )}
    </View>
  );
}
