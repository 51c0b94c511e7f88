import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';

import { DiscardGuard } from '@/shared/components/screen/discard-guard';
import { StackHeader } from '@/shared/components/screen/header';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { TextField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

import type { ApplicationForm } from '../lib/use-application-forms';

type ApplicationFormScreenProps<Values extends FieldValues> = PropsWithChildren<
  ApplicationForm<Values> & { title: string; commentPlaceholder: string }
>;

/** What both kinds of application share. `children` are the fields above the comment. */
export function ApplicationFormScreen<Values extends { comment: string }>({
  title,
  commentPlaceholder,
  form,
  submit,
  isSubmitting,
  formError,
  children,
}: ApplicationFormScreenProps<Values>): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <View className="gap-4">
        {children}
        <TextField
          control={form.control}
          name={'comment' as Path<Values>}
          label={t('applications.form.comment')}
          placeholder={commentPlaceholder}
          height="tall"
          multiline
        />
      </View>
      <ScreenActions>
        <ErrorNotice message={formError} />
        <Button label={t('applications.form.submit')} isLoading={isSubmitting} onPress={submit} />
      </ScreenActions>
      <DiscardGuard isActive={form.formState.isDirty} isSending={isSubmitting} />
    </ScrollScreen>
  );
}
