import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { createOptionalTextSchema, MAX_TEXT_LENGTH } from '@/shared/forms/schemas';
import { useClientId } from '@/shared/forms/use-client-id';
import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';

import { createMessage } from '../services/messages-api';
import { useRecoveredMessage } from './interrupted-message';
import { applyMessageEvent } from './message-cache';
import { type Attachment, useAttachment } from './use-attachment';

type MessageValues = { text: string };

type MessageForm = FormSubmit & { form: UseFormReturn<MessageValues>; attachment: Attachment };

export function useMessageForm(threadId: string, onSent: () => void): MessageForm {
  const { t } = useLocale();
  const schema = z.object({ text: createOptionalTextSchema(t, MAX_TEXT_LENGTH) });
  const recovered = useRecoveredMessage(threadId);
  const form = useForm<MessageValues>({
    resolver: zodResolver(schema),
    defaultValues: { text: recovered?.text ?? '' },
  });
  const attachment = useAttachment(() => ({ threadId, ...form.getValues() }), recovered?.file);
  const sendWithId = useClientId();
  const formSubmit = useFormSubmit(form, async ({ text }) => {
    const message = await attachment.sendWithFile((attachmentId) =>
      sendWithId((id) => createMessage({ id, threadId, text, attachmentId })),
    );
    applyMessageEvent(message);
    form.setValue('text', removeSentText(form.getValues('text'), text));
    onSent();
  });
  return { form, attachment, ...formSubmit };
}

/** The input stays editable during a request, and what was typed meanwhile is kept. */
function removeSentText(inputText: string, sentText: string): string {
  const text = inputText.trimStart();
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : inputText;
}
