import type { Choice, VoteQuestion } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/text';
import { formatDecimal } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { CHOICES } from '../lib/vote-rules';
import { QuestionText } from './question-text';

const fillClassNames: Record<Choice, string> = {
  for: 'bg-primary',
  against: 'bg-danger',
  abstain: 'bg-muted-text',
};

type QuestionResultProps = {
  question: VoteQuestion;
  index: number;
  ownChoice: Choice | undefined;
};

export function QuestionResult({ question, index, ownChoice }: QuestionResultProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const counts = CHOICES.map((choice) => ({ choice, count: question[`${choice}Count`] ?? 0 }));
  const segments = counts.filter(({ count }) => count > 0);
  return (
    <View className="gap-2.5 border-b border-border pb-4 pt-1">
      <QuestionText question={question} index={index} />
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-muted">
        {segments.map(({ choice, count }) => (
          <View
            key={choice}
            className={`min-w-1 ${fillClassNames[choice]}`}
            style={{ flexGrow: count }}
          />
        ))}
      </View>
      <View
        className={`gap-x-3 gap-y-1 ${isLargeText ? '' : 'flex-row flex-wrap justify-between'}`}
      >
        {counts.map(({ choice, count }) => (
          <View key={choice} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${fillClassNames[choice]}`} />
            <Text variant="label" color="mutedText">
              {t(`votes.results.counts.${choice}`)}{' '}
              <Text variant="labelStrong">{formatDecimal(String(count), language)}</Text>
            </Text>
          </View>
        ))}
      </View>
      {ownChoice && (
        <Text variant="label" color="mutedText">
          {t('votes.results.ownChoice', { choice: t(`votes.choices.${ownChoice}`) })}
        </Text>
      )}
    </View>
  );
}
