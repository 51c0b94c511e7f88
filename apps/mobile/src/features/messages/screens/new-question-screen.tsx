import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { DiscardGuard } from '@/shared/components/screen/discard-guard';
import { StackHeader } from '@/shared/components/screen/header';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Text } from '@/shared/components/ui/text';
import { TextField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

import { AttachmentField } from '../components/attachment-field';
import { type Question, useQuestionForm } from '../lib/use-question-form';

export function NewQuestionScreen(): ReactNode {
  const { t } = useLocale();
  const { subject = '', text = '' } = useLocalSearchParams<Partial<Question>>();
  const { form, attachment, createdThreadId, submit, isSubmitting, formError } = useQuestionForm({
    subject,
    text,
  });

  // An effect does not run if the member has left during the request, so no other screen is replaced.
  useEffect(() => {
    if (createdThreadId) {
      router.replace({ pathname: '/threads/[id]', params: { id: createdThreadId } });
    }
  }, [createdThreadId]);

  return (
    <ScrollScreen header={<StackHeader title={t('messages.newQuestion')} />}>
      <TextField
        control={form.control}
        name="subject"
        label={t('messages.subject')}
        readOnly={isSubmitting}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('messages.question')}
        readOnly={isSubmitting}
        multiline
        height="tall"
      />
      <View className="gap-1.5">
        <View className="px-1">
          <Text variant="label" color="mutedText">
            {t('messages.attachment.optional')}
          </Text>
        </View>
        <AttachmentField attachment={attachment} isSending={isSubmitting} />
      </View>
      <ScreenActions>
        <ErrorNotice message={formError} />
        <Button
          label={t('messages.send')}
          isLoading={isSubmitting}
          isDisabled={attachment.picker.activeSource !== undefined}
          onPress={submit}
        />
      </ScreenActions>
      <DiscardGuard
        isActive={form.formState.isDirty || attachment.file !== undefined}
        isSending={isSubmitting}
      />
    </ScrollScreen>
  );
}
