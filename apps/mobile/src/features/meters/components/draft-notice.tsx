import type { Meter } from '@kalitka/api-types';
import { isToday } from 'date-fns/isToday';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { Notice } from '@/shared/components/ui/notice';
import { Sheet } from '@/shared/components/ui/sheet';
import { formatDateTime } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';

import { discardDraft, hasContent, useDrafts } from '../lib/drafts';
import { formatQuantity } from '../lib/meter-labels';
import { parseReadingValue } from '../lib/reading-value';

/** Says that the meter's draft is waiting to be sent, and offers to discard it. */
export function DraftNotice({ meter }: { meter: Meter }): ReactNode {
  const { t, language } = useLocale();
  const draft = useDrafts()?.drafts[meter.id];
  const [isConfirming, setIsConfirming] = useState(false);
  if (!hasContent(draft)) return null;

  const { value } = parseReadingValue(draft.text);
  const content = [
    value === undefined ? draft.text.trim() : formatQuantity(value, meter.type, language),
    draft.photo && t('meters.draft.photo'),
  ];
  const waitingText = t('meters.draft.waiting', { content: content.filter(Boolean).join(', ') });
  const takenText = t('meters.draft.taken', { time: formatDateTime(draft.takenAt, language) });

  function confirmDiscard(): void {
    setIsConfirming(false);
    void discardDraft(meter.id);
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={Clock}
        text={isToday(draft.takenAt) ? waitingText : `${waitingText}. ${takenText}`}
        action={{ label: t('meters.draft.discard'), onPress: () => setIsConfirming(true) }}
      />
      <Sheet
        isVisible={isConfirming}
        title={t('meters.draft.discardTitle')}
        text={t('meters.draft.discardText')}
        action={{
          label: t('meters.draft.discardConfirm'),
          variant: 'danger',
          onPress: confirmDiscard,
        }}
        closeLabel={t('meters.draft.keep')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
