import type { Meter } from '@kalitka/api-types';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components/ui/button';
import { useLocale } from '@/shared/i18n/use-locale';

import { hasContent, useDrafts } from '../lib/drafts';
import { openReadingForm } from '../lib/navigation';

/** In a list it is quiet, unless a draft is waiting, and its label names the meter. */
export function OpenFormButton({
  meter,
  isInList,
}: {
  meter: Meter;
  isInList?: boolean;
}): ReactNode {
  const { t } = useLocale();
  const hasDraft = hasContent(useDrafts()?.drafts[meter.id]);
  const label = t(hasDraft ? 'meters.draft.resume' : 'meters.submit');
  return (
    <Button
      label={label}
      accessibilityLabel={isInList ? `${label}: ${t(`meters.types.${meter.type}`)}` : label}
      variant={isInList && !hasDraft ? 'soft' : 'primary'}
      size={isInList ? 'compact' : 'regular'}
      onPress={() => openReadingForm(meter.id)}
    />
  );
}
