import type { Meter } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { Sheet } from '@/shared/components/ui/sheet';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';

import { formatQuantity } from '../lib/meter-labels';
import type { Review } from '../lib/review';
import { Figure } from './figure';

type ReviewSheetProps = {
  meter: Meter;
  review: Review;
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ReviewSheet({
  meter,
  review: { value, warning, consumption, replacedReading },
  isVisible,
  onConfirm,
  onClose,
}: ReviewSheetProps): ReactNode {
  const { t, language } = useLocale();
  const formatValue = (quantity: string): string => formatQuantity(quantity, meter.type, language);
  const sentences = [
    warning && t(`meters.review.${warning}`),
    replacedReading &&
      t('meters.review.replacement', { value: formatValue(replacedReading.value) }),
  ];
  return (
    <Sheet
      isVisible={isVisible}
      title={t(warning ? 'meters.review.checkTitle' : 'meters.review.replaceTitle')}
      action={{
        label: t(warning ? 'meters.review.confirm' : 'meters.review.replace'),
        onPress: onConfirm,
      }}
      closeLabel={t('meters.review.edit')}
      onClose={onClose}
    >
      {meter.lastAcceptedReading && (
        <Figure
          label={t('meters.form.previous')}
          value={formatValue(meter.lastAcceptedReading.value)}
        />
      )}
      <Figure label={t('meters.form.value')} value={formatValue(value)} />
      {consumption !== undefined && (
        <Figure
          label={t('meters.form.consumption')}
          value={formatValue(consumption)}
          color={warning ? 'danger' : 'text'}
        />
      )}
      {/* After the figures, which large text would otherwise push out of view. */}
      <Text color="mutedText">{sentences.filter(Boolean).join(' ')}</Text>
    </Sheet>
  );
}
