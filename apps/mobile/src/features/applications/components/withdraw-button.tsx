import type { Application } from '@kalitka/api-types';
import { type ReactNode, useState } from 'react';

import { describeError } from '@/shared/api/request-error';
import { Button, type ButtonProps } from '@/shared/components/ui/button';
import { Sheet } from '@/shared/components/ui/sheet';
import { useLocale } from '@/shared/i18n/use-locale';

import { useWithdrawal } from '../lib/use-withdrawal';

type WithdrawButtonProps = Pick<ButtonProps, 'size'> & { application: Application };

export function WithdrawButton({ application, size }: WithdrawButtonProps): ReactNode {
  const { t } = useLocale();
  const [isReviewing, setIsReviewing] = useState(false);
  const withdrawal = useWithdrawal(application);

  function closeReview(): void {
    // The sheet stays open until the response, so that a failure is seen.
    if (withdrawal.isPending) return;
    withdrawal.reset();
    setIsReviewing(false);
  }

  return (
    <>
      <Button
        label={t('applications.withdraw.action')}
        variant="plain"
        size={size}
        onPress={() => setIsReviewing(true)}
      />
      <Sheet
        isVisible={isReviewing}
        title={t('applications.withdraw.title')}
        text={
          application.kind === 'join'
            ? t('applications.withdraw.text', { name: application.association.name })
            : t('applications.withdraw.plotText', { number: application.plotNumbers })
        }
        action={{
          label: t('applications.withdraw.confirm'),
          variant: 'danger',
          isLoading: withdrawal.isPending,
          onPress: () => withdrawal.mutate(),
        }}
        error={withdrawal.error ? describeError(withdrawal.error) : undefined}
        closeLabel={t('applications.withdraw.cancel')}
        onClose={closeReview}
      />
    </>
  );
}
