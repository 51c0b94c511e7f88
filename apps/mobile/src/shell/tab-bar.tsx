import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useUnreadCount } from '@/features/messages';
import { useBottomInset } from '@/shared/components/screen/screen';
import { CountBadge } from '@/shared/components/ui/badge';
import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { playSelectionFeedback } from '@/shared/lib/haptics';
import { floatingShadow, sizes, useTheme } from '@/shared/theme/theme';

const tabs = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'plot', labelKey: 'common.tabs.plot', icon: Fence },
  { routeName: 'votes', labelKey: 'common.tabs.votes', icon: Vote },
  { routeName: 'news', labelKey: 'common.tabs.news', icon: Newspaper },
  { routeName: 'messages', labelKey: 'common.tabs.messages', icon: MessageCircle },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const bottomInset = useBottomInset();
  const unreadCount = useUnreadCount();
  return (
    <>
      {/* Hides the content that scrolls under the bar and the home indicator. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottomInset + sizes.tabBar / 2 }}
      />
      <View
        role="tablist"
        className="absolute inset-x-3 h-tab-bar flex-row rounded-full border border-border bg-surface px-2"
        style={[floatingShadow, { bottom: bottomInset }]}
      >
        {tabs.map(({ routeName, labelKey, icon }) => {
          const label = t(labelKey);
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'mutedText';
          const badgeCount = routeName === 'messages' ? unreadCount : 0;
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                badgeCount > 0 ? t('common.unreadTab', { label, total: badgeCount }) : label
              }
              onPress={() => {
                playSelectionFeedback();
                navigation.navigate(routeName);
              }}
              // Enlarged labels fit only if each tab takes its label's width.
              className={`min-w-tile grow items-center justify-center gap-1 active:opacity-60 ${isLargeText ? '' : 'basis-0'}`}
            >
              <Icon icon={icon} color={color} size="large" />
              <Text variant="tab" color={color} numberOfLines={1}>
                {label}
              </Text>
              {badgeCount > 0 && (
                <View className="absolute left-1/2 top-1.5">
                  <CountBadge count={badgeCount} variant="tab" />
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
