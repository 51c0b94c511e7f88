import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';

import { describeError } from '@/shared/api/request-error';
import { Notice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';

import { useAccount } from '../lib/use-account';
import { useConfirmationMail } from '../lib/use-confirmation-mail';

/** Renders nothing once the address is confirmed. `text` replaces the default request. */
export function EmailConfirmationNotice({ text }: { text?: string }): ReactNode {
  const { t } = useLocale();
  const account = useAccount().data;
  const { mutate, isPending, isSuccess, error } = useConfirmationMail();
  if (!account || account.emailConfirmed) return null;

  const { email } = account;
  if (isSuccess) {
    return (
      <Notice
        text={t('account.confirmation.sent', { email })}
        tone="primary"
        icon={MailCheck}
        isAlert
      />
    );
  }
  const request = text ?? t('account.confirmation.request', { email });
  return (
    <Notice
      text={error ? t('account.confirmation.failed', { cause: describeError(error) }) : request}
      tone={error ? 'danger' : 'neutral'}
      icon={Mail}
      isAlert={error !== null}
      action={{
        label: t('account.confirmation.resend'),
        isLoading: isPending,
        onPress: () => mutate(),
      }}
    />
  );
}
