import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/shared/components/screen/header';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { Logo } from '@/shared/components/ui/logo';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { PasswordField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

import { EmailField } from '../components/email-field';
import { useCredentialsForm } from '../lib/use-credentials-form';

export function SignUpScreen(): ReactNode {
  const { t } = useLocale();
  const { form, submit, isSubmitting, formError } = useCredentialsForm('signUp');
  return (
    <ScrollScreen header={<StackHeader title={t('auth.createAccount')} />}>
      <View className="items-center py-4">
        <Logo size="hero" />
      </View>
      <View className="gap-4 pb-2">
        <EmailField
          control={form.control}
          name="email"
          hint={t('auth.emailHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </View>
      <ErrorNotice message={formError} />
      <Button label={t('auth.signUp')} isLoading={isSubmitting} onPress={submit} />
      <ScreenActions>
        <Button
          label={t('auth.privacyLink')}
          variant="plain"
          onPress={() => router.navigate('/privacy')}
        />
      </ScreenActions>
    </ScrollScreen>
  );
}
