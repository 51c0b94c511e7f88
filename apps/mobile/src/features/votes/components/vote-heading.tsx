import type { Vote } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/components/ui/badge';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { describePeriod } from '../lib/describe-period';
import type { VotePhase } from '../lib/vote-rules';

type VoteHeadingProps = { vote: Vote; phase: VotePhase; detail?: string };

export function VoteHeading({ vote, phase, detail }: VoteHeadingProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <View className="items-start gap-2">
      {phase === 'open' ? (
        <Badge
          label={t('votes.period.openUntil', { date: formatDateTime(vote.closesAt, language) })}
          tone="warning"
        />
      ) : (
        <Badge label={describePeriod(vote, phase, t, language)} />
      )}
      <Text variant="title" role="heading">
        {vote.title}
      </Text>
      {!!detail && (
        <Text variant="label" color="mutedText">
          {detail}
        </Text>
      )}
    </View>
  );
}
