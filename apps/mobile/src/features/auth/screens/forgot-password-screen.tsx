import { useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/shared/components/screen/header';
import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { IconTile } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { goBack } from '@/shared/lib/navigation';
import { useAnnouncement } from '@/shared/lib/use-announcement';

import { EmailField } from '../components/email-field';
import { useResetRequestForm } from '../lib/use-reset-request-form';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useLocale();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string>();
  const { form, submit, isSubmitting, formError } = useResetRequestForm(email, setRecipient);
  return (
    <ScrollScreen header={<StackHeader title={t('auth.reset.title')} />}>
      {recipient ? (
        <RequestResult email={recipient} onRetry={() => setRecipient(undefined)} />
      ) : (
        <>
          <View className="items-center py-4">
            <IconTile icon={KeyRound} tone="primary" size="hero" />
          </View>
          <View className="pb-2">
            <EmailField
              control={form.control}
              name="email"
              hint={t('auth.reset.hint')}
              returnKeyType="send"
              onSubmitEditing={submit}
            />
          </View>
          <ErrorNotice message={formError} />
          <Button label={t('auth.reset.action')} isLoading={isSubmitting} onPress={submit} />
        </>
      )}
    </ScrollScreen>
  );
}

/** Worded so that it does not reveal whether `email` has an account. */
function RequestResult({ email, onRetry }: { email: string; onRetry: () => void }): ReactNode {
  const { t } = useLocale();
  useAnnouncement(t('auth.reset.doneTitle'));
  return (
    <>
      <EmptyState
        icon={MailCheck}
        title={t('auth.reset.doneTitle')}
        text={t('auth.reset.doneText', { email })}
      />
      <Button label={t('auth.reset.backToSignIn')} onPress={goBack} />
      <Button label={t('auth.reset.retry')} variant="plain" onPress={onRetry} />
    </>
  );
}
