import type { Choice, Vote } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/shared/components/ui/badge';
import { Row } from '@/shared/components/ui/row';
import { Sheet } from '@/shared/components/ui/sheet';
import { useLocale } from '@/shared/i18n/use-locale';
import type { Tone } from '@/shared/theme/tones';

import { formatQuestion } from '../lib/format-question';
import type { BallotForm } from '../lib/use-ballot-form';

const choiceTones: Record<Choice, Tone> = { for: 'primary', against: 'danger', abstain: 'neutral' };

type ReviewSheetProps = {
  vote: Vote;
  form: BallotForm;
  canSubmit: boolean;
  error: string | undefined;
};

export function ReviewSheet({ vote, form, canSubmit, error }: ReviewSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      isVisible={form.isReviewing}
      title={t('votes.ballot.reviewTitle')}
      text={t('votes.ballot.reviewText')}
      action={{
        label: t('votes.ballot.submit'),
        isLoading: form.isSubmitting,
        isDisabled: !canSubmit,
        onPress: form.submit,
      }}
      error={error}
      closeLabel={t('votes.ballot.goBack')}
      onClose={form.closeReview}
    >
      <View>
        {vote.questions.map((question, index) => {
          const choice = form.choices[question.id];
          return (
            <Row
              key={question.id}
              title={formatQuestion(question, index)}
              titleLines={4}
              trailing={
                choice && <Badge label={t(`votes.choices.${choice}`)} tone={choiceTones[choice]} />
              }
              isLast={index === vote.questions.length - 1}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
