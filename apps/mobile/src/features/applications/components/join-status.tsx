import type { Application } from '@kalitka/api-types';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenActions } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { Card } from '@/shared/components/ui/card';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useAnnouncement } from '@/shared/lib/use-announcement';

import { formatDayAndTime, formatPlotNumbers, statusStyles } from '../lib/application-labels';
import { openJoinForm } from '../lib/navigation';
import { WithdrawButton } from './withdraw-button';

export function JoinStatus({ application }: { application: Application }): ReactNode {
  const { t } = useLocale();
  const { status, reason, association } = application;
  const title = t(`applications.statuses.${status}`);
  useAnnouncement(title);
  return (
    <>
      <View className="items-center gap-2 px-2 pb-2 pt-6">
        <View className="pb-3">
          <IconTile {...statusStyles[status]} size="hero" />
        </View>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="mutedText" align="center">
          {t(`applications.explanations.${status}`)}
        </Text>
      </View>
      {!!reason && (
        <Card>
          <View className="gap-1">
            <Text variant="label" color="mutedText">
              {t('applications.reason')}
            </Text>
            <Text>{reason}</Text>
          </View>
        </Card>
      )}
      <Steps application={application} />
      {status === 'pending' && <WithdrawButton application={application} />}
      {status === 'rejected' && (
        <ScreenActions>
          <Button
            label={t('applications.applyAgain')}
            onPress={() => openJoinForm(association.id)}
          />
          <Button
            label={t('applications.chooseAnother')}
            variant="secondary"
            onPress={() => router.navigate('/find-association')}
          />
        </ScreenActions>
      )}
    </>
  );
}

function Steps({ application }: { application: Application }): ReactNode {
  const { t, language } = useLocale();
  const { status, association, plotNumbers, createdAt, decidedAt } = application;
  return (
    <View>
      <Row
        title={t('applications.steps.sent', { name: association.name })}
        subtitle={joinDetails(
          formatDayAndTime(createdAt, language),
          formatPlotNumbers(t, plotNumbers),
        )}
        leading={<IconTile icon={Check} tone="primary" />}
      />
      <Row
        title={t(`applications.steps.${status}`)}
        subtitle={decidedAt && formatDayAndTime(decidedAt, language)}
        leading={<IconTile {...statusStyles[status]} />}
        isLast={status === 'rejected'}
      />
      {status !== 'rejected' && (
        <Row
          title={t('applications.steps.opening')}
          titleColor="mutedText"
          leading={<IconTile icon={House} />}
          isLast
        />
      )}
    </View>
  );
}
