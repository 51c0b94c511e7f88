import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmailConfirmationNotice } from '@/features/account';
import { DebtCard, NoPlots, plotsQuery } from '@/features/billing';
import { threadsQuery } from '@/features/messages';
import { newsQuery } from '@/features/news';
import { openVotesQuery } from '@/features/votes';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { SkeletonRows, SkeletonShape } from '@/shared/components/ui/skeleton';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { ActivitySections } from '../components/activity-sections';
import { AssociationHeader } from '../components/association-header';

export function HomeScreen(): ReactNode {
  const plots = useQuery(plotsQuery);
  const votes = useInfiniteQuery(openVotesQuery);
  const threads = useInfiniteQuery(threadsQuery);
  const news = useInfiniteQuery(newsQuery);
  return (
    <ScrollScreen header={<AssociationHeader />} queries={[plots, votes, threads, news]}>
      <QueryContent query={plots} skeleton={<HomeSkeleton />}>
        {(allPlots) => (
          <>
            {allPlots.length > 0 ? (
              <>
                <DebtCard plots={allPlots} />
                <Shortcuts />
              </>
            ) : (
              <NoPlots />
            )}
            <EmailConfirmationNotice />
            <ActivitySections queries={[votes, threads, news]} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function Shortcuts(): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const cellClassName = isLargeText ? '' : 'flex-1';
  return (
    <View className={`gap-2.5 ${isLargeText ? '' : 'flex-row'}`}>
      <View className={cellClassName}>
        <Button
          label={t('billing.meters')}
          icon={Gauge}
          variant="secondary"
          size="compact"
          onPress={() => router.navigate('/meters')}
        />
      </View>
      <View className={cellClassName}>
        <Button
          label={t('billing.payments.title')}
          icon={ReceiptText}
          variant="secondary"
          size="compact"
          onPress={() => router.navigate('/payments')}
        />
      </View>
    </View>
  );
}

function HomeSkeleton(): ReactNode {
  return (
    <>
      <SkeletonShape shape="card" />
      <SkeletonShape shape="pill" />
      <SkeletonRows count={4} />
    </>
  );
}
