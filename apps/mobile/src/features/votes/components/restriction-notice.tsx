import type { Vote } from '@kalitka/api-types';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { EmailConfirmationNotice, useAccount } from '@/features/account';
import { Notice } from '@/shared/components/ui/notice';
import { formatDateTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';

import type { Restriction } from '../lib/vote-rules';

type RestrictionNoticeProps = { vote: Vote; restriction: Restriction };

/** Says why the member cannot vote, and offers the next step where there is one. */
export function RestrictionNotice({ vote, restriction }: RestrictionNoticeProps): ReactNode {
  const { t, language } = useLocale();
  const email = useAccount().data?.email;
  switch (restriction) {
    case 'ended':
      return <Notice tone="info" icon={Clock} text={t('votes.restrictions.ended')} />;
    case 'upcoming':
      return (
        <Notice
          tone="info"
          icon={Clock}
          text={t('votes.restrictions.upcoming', { date: formatDateTime(vote.opensAt, language) })}
        />
      );
    case 'emailUnconfirmed':
      return <EmailConfirmationNotice text={t('votes.restrictions.emailUnconfirmed', { email })} />;
    case 'noVotingRight':
      return (
        <Notice
          tone="info"
          text={t('votes.restrictions.noVotingRight')}
          action={{
            label: t('common.writeToBoard'),
            onPress: () => openQuestion(t('votes.restrictions.questionSubject')),
          }}
        />
      );
  }
}
