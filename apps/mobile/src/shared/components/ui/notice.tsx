import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useTheme } from '@/shared/theme/theme';
import { type Tone, toneStyles } from '@/shared/theme/tones';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';

type NoticeProps = {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
  /** Set for the result of an action, so that a screen reader speaks it. */
  isAlert?: boolean;
};

export function Notice({
  text,
  tone = 'neutral',
  icon = Info,
  action,
  isAlert = false,
}: NoticeProps): ReactNode {
  const { isLargeText } = useTheme();
  const { fillClassName, color } = toneStyles[tone];
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View
      className={`flex-row gap-2.5 rounded-tile px-3.5 pt-3 ${action ? 'pb-0.5' : 'pb-3'} ${fillClassName}`}
    >
      {!isLargeText && <Icon icon={icon} color={color} size="small" />}
      <View className="flex-1 items-start">
        <Text variant="label" color={color} role={isAlert ? 'alert' : undefined}>
          {text}
        </Text>
        {action && <Button {...action} variant="plain" size="inline" />}
      </View>
    </View>
  );
}

/** A failed action's cause; renders nothing without one. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message ? <Notice text={message} tone="danger" icon={CircleAlert} isAlert /> : null;
}
