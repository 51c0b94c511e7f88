import type { VoteStatus } from '@kalitka/api-types';
import { useInfiniteQuery } from '@tanstack/react-query';
import VoteIcon from 'lucide-react-native/icons/vote';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/features/account';
import { flattenPages } from '@/shared/api/paging';
import { RootHeader } from '@/shared/components/screen/header';
import { ListScreen } from '@/shared/components/screen/list-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { SegmentedControl } from '@/shared/components/ui/segmented-control';
import { useLocale } from '@/shared/i18n/use-locale';

import { VoteRow } from '../components/vote-row';
import { closedVotesQuery, openVotesQuery } from '../lib/queries';
import { sortByUrgency } from '../lib/vote-rules';

export function VotesScreen(): ReactNode {
  const { t } = useLocale();
  const [status, setStatus] = useState<VoteStatus>('open');
  const canVote = useAccount().data?.canVote ?? false;
  const query = useInfiniteQuery(status === 'open' ? openVotesQuery : closedVotesQuery);
  const votes = flattenPages(query.data);
  return (
    <ListScreen
      header={<RootHeader title={t('votes.title')} />}
      query={query}
      items={status === 'open' ? sortByUrgency(votes) : votes}
      listHeader={
        <View className="pb-1">
          <SegmentedControl<VoteStatus>
            options={[
              { value: 'open', label: t('votes.tabs.open') },
              { value: 'closed', label: t('votes.tabs.closed') },
            ]}
            selectedValue={status}
            onSelect={setStatus}
          />
        </View>
      }
      renderItem={(vote, isLast) => <VoteRow vote={vote} canVote={canVote} isLast={isLast} />}
      empty={
        <EmptyState
          icon={VoteIcon}
          title={t('votes.empty')}
          text={t(`votes.emptyText.${status}`)}
        />
      }
    />
  );
}
