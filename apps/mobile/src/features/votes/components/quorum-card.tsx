import type { Vote } from '@kalitka/api-types';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/shared/components/ui/card';
import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { formatDecimal } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';

import { getRequiredBallotCount } from '../lib/vote-rules';

export function QuorumCard({ vote }: { vote: Vote }): ReactNode {
  const { t, language } = useLocale();
  const { ballotCount = 0, eligibleCount, quorumPct, quorumMet } = vote;
  const turnoutPct = Math.min((ballotCount * 100) / Math.max(eligibleCount, 1), 100);
  const color = quorumMet ? 'primary' : 'warning';
  const formatCount = (count: number): string => formatDecimal(String(count), language);
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <Icon icon={quorumMet ? CircleCheck : CircleMinus} color={color} />
        <Text variant="heading" role="heading" color={color}>
          {t(quorumMet ? 'votes.results.quorumMet' : 'votes.results.quorumNotMet')}
        </Text>
      </View>
      <View aria-hidden className="h-5 justify-center">
        <View className="h-2.5 overflow-hidden rounded-full bg-muted">
          <View
            className={`h-full rounded-full ${quorumMet ? 'bg-primary' : 'bg-warning'}`}
            style={{ width: `${turnoutPct}%` }}
          />
        </View>
        <View className="absolute -ml-px h-5 w-0.5 bg-text" style={{ left: `${quorumPct}%` }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        <Text variant="label" color="mutedText">
          {t('votes.results.turnout', {
            ballots: formatCount(ballotCount),
            eligible: formatCount(eligibleCount),
          })}
        </Text>
        <Text variant="label" color="mutedText">
          {t('votes.results.required', {
            ballots: formatCount(getRequiredBallotCount(vote)),
            percent: quorumPct,
          })}
        </Text>
      </View>
    </Card>
  );
}
