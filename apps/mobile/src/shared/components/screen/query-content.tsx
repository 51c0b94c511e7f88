import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { describeError, isRecordGone, RequestError } from '@/shared/api/request-error';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Notice } from '@/shared/components/ui/notice';
import { Skeleton, SkeletonRows } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';
import { goBack } from '@/shared/lib/navigation';

import { hasUsableData, type ScreenQuery } from './screen-query';
import { useLastError } from './use-last-error';

type QueryContentProps<Data> = {
  query: ScreenQuery<Data>;
  /** Shapes of the content; rows by default. */
  skeleton?: ReactNode;
  /** A section of a screen reports a failure in a notice instead of filling the screen. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
};

/** The one way to render server data: the data if there is any, else the failure, else a skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  isSection = false,
  children,
}: QueryContentProps<Data>): ReactNode {
  const error = useLastError(query);
  if (hasUsableData(query)) return children(query.data);
  if (error) return <LoadFailure query={query} error={error} isSection={isSection} />;
  return <Skeleton>{skeleton ?? <SkeletonRows count={isSection ? 2 : 6} />}</Skeleton>;
}

type LoadFailureProps = { query: ScreenQuery; error: Error; isSection: boolean };

function LoadFailure({ query, error, isSection }: LoadFailureProps): ReactNode {
  const { t } = useLocale();
  const isOffline = error instanceof RequestError && error.kind === 'connection';
  const icon = isOffline ? WifiOff : CloudAlert;
  const retry = {
    label: t('common.retry'),
    isLoading: query.isFetching,
    onPress: () => void query.refetch(),
  };
  if (isSection) return <Notice icon={icon} text={describeError(error)} action={retry} />;
  if (isRecordGone(error)) return <RecordGone />;
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={isOffline ? describeError(error) : t('common.loadFailure.title')}
      text={isOffline ? t('common.loadFailure.connectionHint') : describeError(error)}
      action={retry}
    />
  );
}

/** For a record that was deleted or that the member can no longer reach. */
export function RecordGone(): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.loadFailure.goneTitle')}
      text={t('common.loadFailure.goneHint')}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}
