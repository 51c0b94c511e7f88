import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnreadMessagesRow, useUnreadCount } from '@/features/messages';
import { LatestNewsSection } from '@/features/news';
import { OpenVoteRows } from '@/features/votes';
import { useIsOnline } from '@/shared/api/connectivity';
import type { ScreenQuery } from '@/shared/components/screen/screen-query';
import { Notice } from '@/shared/components/ui/notice';
import { Skeleton, SkeletonRows } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';

type ActivitySectionsProps = { queries: (ScreenQuery & { isFetched: boolean })[] };

/** Votes, messages and news appear together and share one failure notice, so that Home stays still. */
export function ActivitySections({ queries }: ActivitySectionsProps): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const unreadCount = useUnreadCount();
  const missingQueries = queries.filter((query) => query.data === undefined);
  if (missingQueries.some((query) => !query.isFetched)) {
    return (
      <Skeleton>
        <SkeletonRows count={4} />
      </Skeleton>
    );
  }
  return (
    <>
      <View>
        <OpenVoteRows isLast={unreadCount === 0} />
        <UnreadMessagesRow />
        <View className="pt-2">
          <LatestNewsSection />
        </View>
      </View>
      {/* Offline, the banner above has already named the cause. */}
      {missingQueries.length > 0 && isOnline && (
        <Notice
          icon={CloudAlert}
          text={t('common.errors.activity')}
          action={{
            label: t('common.retry'),
            isLoading: missingQueries.some((query) => query.isFetching),
            onPress: () => missingQueries.forEach((query) => void query.refetch()),
          }}
        />
      )}
    </>
  );
}
