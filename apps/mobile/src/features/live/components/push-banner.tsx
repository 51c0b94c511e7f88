import { type Href, router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/components/ui/button';
import { IconTile } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import type { PushMessage } from '@/shared/lib/push-gateway';
import { useServices } from '@/shared/lib/services';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { floatingShadow } from '@/shared/theme/theme';

const VISIBLE_DURATION_MS = 10_000;
const ENTER_DURATION_MS = 200;

function getTargetHref({ kind, id }: PushMessage['target']): Href {
  const pathnames = {
    accrual: '/accruals/[id]',
    vote: '/votes/[id]',
    thread: '/threads/[id]',
  } as const;
  return { pathname: pathnames[kind], params: { id } };
}

/** Shows the latest push message over the screen; a tap opens its record. */
export function PushBanner({ token }: { token: string }): ReactNode {
  const { t } = useLocale();
  const { pushGateway } = useServices();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage>();
  useAnnouncement(message && `${message.title}. ${message.body}`);

  useEffect(() => {
    // Push is an extra: the app is complete without it, and registers again on its next start.
    pushGateway.register(token).catch(() => undefined);
    return pushGateway.onMessage(setMessage);
  }, [pushGateway, token]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setMessage(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(ENTER_DURATION_MS)}
      style={{ position: 'absolute', top, left: 0, right: 0 }}
    >
      <View
        className="m-3 flex-row items-center rounded-card border border-border bg-raised pr-1"
        style={floatingShadow}
      >
        <Pressable
          role="button"
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
          onPress={() => {
            setMessage(undefined);
            router.navigate(getTargetHref(message.target));
          }}
        >
          <IconTile icon={Bell} tone="primary" />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {message.title}
            </Text>
            <Text variant="label" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Pressable>
        <IconButton icon={X} label={t('common.close')} onPress={() => setMessage(undefined)} />
      </View>
    </Animated.View>
  );
}
