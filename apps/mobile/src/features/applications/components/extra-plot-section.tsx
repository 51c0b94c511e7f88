import type { Application } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/features/account';
import { Badge } from '@/shared/components/ui/badge';
import { Button } from '@/shared/components/ui/button';
import { IconTile } from '@/shared/components/ui/icon';
import { Notice } from '@/shared/components/ui/notice';
import { Row, RowFooter } from '@/shared/components/ui/row';
import { Section } from '@/shared/components/ui/section';
import { useLocale } from '@/shared/i18n/use-locale';

import { formatDayAndTime, formatPlotNumbers, statusStyles } from '../lib/application-labels';
import { selectCurrentPlotApplications } from '../lib/current-applications';
import { applicationsQuery } from '../lib/queries';
import { WithdrawButton } from './withdraw-button';

/** Most members have no application, so the list has no skeleton and no empty state. */
export function ExtraPlotSection({ hasButton }: { hasButton: boolean }): ReactNode {
  const { t } = useLocale();
  const associationId = useAccount().data?.association?.id;
  const applications = selectCurrentPlotApplications(
    useQuery(applicationsQuery).data ?? [],
    associationId,
  );
  return (
    <View className="gap-3">
      {applications.length > 0 && (
        <Section title={t('applications.extraPlot.section')}>
          {applications.map((application, index) => (
            <ApplicationRow
              key={application.id}
              application={application}
              isLast={index === applications.length - 1}
            />
          ))}
        </Section>
      )}
      {hasButton && (
        <Button
          label={t('applications.extraPlot.title')}
          icon={Plus}
          variant="secondary"
          onPress={() => router.navigate('/extra-plot')}
        />
      )}
    </View>
  );
}

function ApplicationRow({
  application,
  isLast,
}: {
  application: Application;
  isLast: boolean;
}): ReactNode {
  const { t, language } = useLocale();
  const { id, status, plotNumbers, reason, createdAt, decidedAt } = application;
  const { icon, tone } = statusStyles[status];
  return (
    <>
      <Row
        title={formatPlotNumbers(t, plotNumbers)}
        subtitle={formatDayAndTime(decidedAt ?? createdAt, language)}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<Badge label={t(`applications.statuses.${status}`)} tone={tone} />}
        isLast={isLast || !!reason || status === 'pending'}
      />
      {status === 'pending' && (
        <RowFooter isLast={isLast}>
          <View className="-mt-3 items-start">
            <WithdrawButton application={application} size="inline" />
          </View>
        </RowFooter>
      )}
      {!!reason && (
        <Notice
          text={`${t('applications.reason')}: ${reason}`}
          action={{
            label: t('applications.applyAgain'),
            onPress: () => router.navigate({ pathname: '/extra-plot', params: { rejectedId: id } }),
          }}
        />
      )}
    </>
  );
}
