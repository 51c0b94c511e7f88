import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { createRequiredTextSchema, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/shared/forms/schemas';
import { useClientId } from '@/shared/forms/use-client-id';
import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';

import { createThread } from '../services/messages-api';
import { useRecoveredMessage } from './interrupted-message';
import { cacheNewThread } from './message-cache';
import { type Attachment, useAttachment } from './use-attachment';

export type Question = { subject: string; text: string };

type QuestionForm = FormSubmit & {
  form: UseFormReturn<Question>;
  attachment: Attachment;
  createdThreadId: string | undefined;
};

export function useQuestionForm(defaultValues: Question): QuestionForm {
  const { t } = useLocale();
  const schema = z.object({
    subject: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    text: createRequiredTextSchema(t, MAX_TEXT_LENGTH),
  });
  const recovered = useRecoveredMessage(undefined);
  const values = recovered && { subject: recovered.subject ?? '', text: recovered.text };
  const form = useForm<Question>({
    resolver: zodResolver(schema),
    defaultValues: values ?? defaultValues,
  });
  const attachment = useAttachment(() => form.getValues(), recovered?.file);
  const [createdThreadId, setCreatedThreadId] = useState<string>();
  const sendWithId = useClientId();
  const formSubmit = useFormSubmit(form, async (question) => {
    const thread = await attachment.sendWithFile((attachmentId) =>
      sendWithId((id) => createThread({ id, ...question, attachmentId })),
    );
    cacheNewThread(thread);
    setCreatedThreadId(thread.id);
  });
  return { form, attachment, createdThreadId, ...formSubmit };
}
