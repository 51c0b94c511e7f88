import type { Meter } from '@kalitka/api-types';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';

import { flattenPages } from '@/shared/api/paging';
import { StackHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { QueryContent, RecordGone } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Notice } from '@/shared/components/ui/notice';
import { Section } from '@/shared/components/ui/section';
import { SkeletonRows, SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';

import { ConsumptionChart } from '../components/consumption-chart';
import { DraftNotice } from '../components/draft-notice';
import { OpenFormButton } from '../components/open-form-button';
import { ReadingRow } from '../components/reading-row';
import { sumByMonth } from '../lib/monthly-consumption';
import { createReadingsQuery } from '../lib/queries';
import { useMeter } from '../lib/use-meter';

const skeleton = (
  <>
    <SkeletonShape shape="card" />
    <SkeletonShape shape="caption" />
    <SkeletonRows count={4} />
  </>
);

export function HistoryScreen(): ReactNode {
  const { t } = useLocale();
  const { id, sentReadingId } = useLocalSearchParams<{ id: string; sentReadingId?: string }>();
  const { meters, meter } = useMeter(id);
  if (meter) return <History meter={meter} sentReadingId={sentReadingId} />;
  return (
    <ScrollScreen header={<StackHeader title={t('meters.history.title')} />}>
      <QueryContent query={meters} skeleton={skeleton}>
        {() => <RecordGone />}
      </QueryContent>
    </ScrollScreen>
  );
}

function History({ meter, sentReadingId }: { meter: Meter; sentReadingId?: string }): ReactNode {
  const { t } = useLocale();
  const history = useInfiniteQuery(createReadingsQuery(meter.id));
  const readings = flattenPages(history.data);
  const { latestReading } = meter;
  const isJustSent = latestReading?.status === 'sent' && latestReading.id === sentReadingId;
  return (
    <ListScreen
      header={<StackHeader title={t(`meters.types.${meter.type}`)} />}
      query={history}
      items={readings}
      renderItem={(reading, isLast) => (
        <ReadingRow reading={reading} type={meter.type} isLast={isLast} />
      )}
      skeleton={skeleton}
      empty={
        <EmptyState
          icon={Gauge}
          title={t('meters.history.empty')}
          text={meter.archived ? undefined : t('meters.history.emptyHint')}
        />
      }
      listHeader={
        <>
          {isJustSent && (
            <Notice tone="primary" icon={CircleCheck} text={t('meters.history.sent')} isAlert />
          )}
          {meter.archived && <Notice text={t('meters.archivedHint')} />}
          <DraftNotice meter={meter} />
          <ConsumptionChart months={sumByMonth(readings, history.hasNextPage)} type={meter.type} />
          {readings.length > 0 && (
            <Section
              title={t('meters.history.title')}
              detail={t('meters.serial', { serial: meter.serial })}
            />
          )}
        </>
      }
      footer={!meter.archived && <OpenFormButton meter={meter} />}
    />
  );
}
