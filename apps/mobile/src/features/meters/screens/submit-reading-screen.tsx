import type { Meter } from '@kalitka/api-types';
import { isToday } from 'date-fns/isToday';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useCallback } from 'react';

import { useToday } from '@/features/account';
import { UploadProgress } from '@/features/files';
import { useIsOnline } from '@/shared/api/connectivity';
import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent, RecordGone } from '@/shared/components/screen/query-content';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/shared/components/ui/notice';
import { Row } from '@/shared/components/ui/row';
import { SkeletonRows, SkeletonShape } from '@/shared/components/ui/skeleton';
import { Text } from '@/shared/components/ui/text';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { goBack } from '@/shared/lib/navigation';

import { MeterTile } from '../components/meter-tile';
import { PhotoSection } from '../components/photo-section';
import { ReviewSheet } from '../components/review-sheet';
import { ValueSection } from '../components/value-section';
import { type Draft, getDraftFile, hasContent, useDrafts } from '../lib/drafts';
import { showSentReading } from '../lib/navigation';
import { useMeter } from '../lib/use-meter';
import { useReadingForm } from '../lib/use-reading-form';
import { useReview } from '../lib/use-review';

const skeleton = (
  <>
    <SkeletonRows count={1} />
    <SkeletonShape shape="card" />
    <SkeletonShape shape="pill" />
  </>
);

export function SubmitReadingScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { meters, meter, plotNumber } = useMeter(id);
  const draftsState = useDrafts();

  function renderContent(): ReactNode {
    if (!meter) return <RecordGone />;
    if (meter.archived) {
      const action = { label: t('common.close'), onPress: goBack };
      return (
        <EmptyState icon={Gauge} tone="neutral" title={t('meters.archivedHint')} action={action} />
      );
    }
    return (
      draftsState && (
        <SubmitForm
          key={id}
          meter={meter}
          plotNumber={plotNumber}
          draft={draftsState.drafts[id]}
          hasSaveFailed={draftsState.hasSaveFailed}
        />
      )
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('meters.submit')} />} queries={[meters]}>
      <QueryContent query={meters} skeleton={skeleton}>
        {renderContent}
      </QueryContent>
    </ScrollScreen>
  );
}

type SubmitFormProps = {
  meter: Meter;
  plotNumber: string | undefined;
  draft: Draft | undefined;
  hasSaveFailed: boolean;
};

function SubmitForm({ meter, plotNumber, draft, hasSaveFailed }: SubmitFormProps): ReactNode {
  const { t, language } = useLocale();
  const today = useToday();
  const isOnline = useIsOnline();
  const form = useReadingForm(meter);
  const { review, requestSubmit, isOpen, confirm, close } = useReview(meter, form);
  const { sentReadingId, formError } = form;

  useFocusEffect(
    useCallback(() => {
      if (sentReadingId) showSentReading(meter.id, sentReadingId);
    }, [meter.id, sentReadingId]),
  );

  const isDayClosed = meter.lastAcceptedReading?.date === today;
  const canOmitPhoto = form.hasUploadFailed && isOnline;
  return (
    <>
      <Row
        leading={<MeterTile meter={meter} />}
        title={t(`meters.types.${meter.type}`)}
        subtitle={joinDetails(
          plotNumber && t('common.plot', { number: plotNumber }),
          t('meters.serial', { serial: meter.serial }),
        )}
        isLast
      />
      {isDayClosed && !formError && <Notice tone="info" text={t('meters.form.dayClosed')} />}
      {hasContent(draft) && !isToday(draft.takenAt) && (
        <Notice
          tone="warning"
          icon={Clock}
          text={t('meters.draft.outdated', { time: formatDateTime(draft.takenAt, language) })}
        />
      )}
      <ValueSection
        meter={meter}
        plotNumber={plotNumber}
        form={form}
        isImplausible={review?.warning === 'implausible'}
      />
      <PhotoSection form={form} photo={getDraftFile(draft)} />
      <ScreenActions>
        <UploadProgress progress={form.uploadProgress} />
        <ErrorNotice message={hasSaveFailed ? t('meters.draft.saveFailed') : undefined} />
        <ErrorNotice
          message={canOmitPhoto ? t('meters.photo.failed', { cause: formError }) : formError}
        />
        {(!!formError || !isOnline) && hasContent(draft) && !hasSaveFailed && (
          <Text variant="label" color="mutedText" align="center">
            {t('meters.draft.saved')}
          </Text>
        )}
        <Button
          label={t(canOmitPhoto ? 'common.retry' : 'meters.submit')}
          isLoading={form.isSubmitting}
          isDisabled={form.picker.activeSource !== undefined}
          onPress={() => requestSubmit({ includesPhoto: true })}
        />
        {canOmitPhoto && (
          <Button
            label={t('meters.photo.omit')}
            variant="soft"
            onPress={() => requestSubmit({ includesPhoto: false })}
          />
        )}
      </ScreenActions>
      {review && (
        <ReviewSheet
          meter={meter}
          review={review}
          isVisible={isOpen}
          onConfirm={confirm}
          onClose={close}
        />
      )}
    </>
  );
}
