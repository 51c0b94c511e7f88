import type { Meter } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { Sheet } from '@/shared/components/ui/sheet';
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
  review: { value, doubt, consumption, replacedReading },
  isVisible,
  onConfirm,
  onClose,
}: ReviewSheetProps): ReactNode {
  const { t, language } = useLocale();
  const format = (quantity: string): string => formatQuantity(quantity, meter.type, language);
  const sentences = [
    doubt && t(`meters.review.${doubt}`),
    replacedReading && t('meters.review.replacement', { value: format(replacedReading.value) }),
  ];
  return (
    <Sheet
      isVisible={isVisible}
      title={t(doubt ? 'meters.review.checkTitle' : 'meters.review.replaceTitle')}
      text={sentences.filter(Boolean).join(' ')}
      action={{
        label: t(doubt ? 'meters.review.confirm' : 'meters.review.replace'),
        onPress: onConfirm,
      }}
      closeLabel={t('meters.review.edit')}
      onClose={onClose}
    >
      {meter.lastAcceptedReading && (
        <Figure label={t('meters.form.previous')} value={format(meter.lastAcceptedReading.value)} />
      )}
      <Figure label={t('meters.form.value')} value={format(value)} />
      {consumption !== undefined && (
        <Figure
          label={t('meters.form.consumption')}
          value={format(consumption)}
          color={doubt ? 'danger' : 'text'}
        />
      )}
    </Sheet>
  );
}
