import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AccountDeletedNotice } from '@/features/account';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { Logo } from '@/shared/components/ui/logo';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Text } from '@/shared/components/ui/text';
import { PasswordField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { EmailField } from '../components/email-field';
import { useCredentialsForm } from '../lib/use-credentials-form';

export function SignInScreen(): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const { form, submit, isSubmitting, formError } = useCredentialsForm('signIn');
  return (
    <ScrollScreen>
      <View className={`items-center gap-1.5 ${isLargeText ? 'pt-2' : 'pb-4 pt-14'}`}>
        <View className="pb-3">
          <Logo size="hero" />
        </View>
        <Text variant="title" role="heading">
          {t('common.appName')}
        </Text>
        {!isLargeText && (
          <Text color="mutedText" align="center">
            {t('auth.tagline')}
          </Text>
        )}
      </View>
      <AccountDeletedNotice />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <View className="items-end px-1">
          <Button
            label={t('auth.forgotPassword')}
            variant="plain"
            size="inline"
            onPress={() =>
              router.navigate({
                pathname: '/forgot-password',
                params: { email: form.getValues('email') },
              })
            }
          />
        </View>
      </View>
      <ErrorNotice message={formError} />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submit} />
      <ScreenActions>
        <Button
          label={t('auth.createAccount')}
          variant="secondary"
          onPress={() => router.navigate('/sign-up')}
        />
      </ScreenActions>
    </ScrollScreen>
  );
}
