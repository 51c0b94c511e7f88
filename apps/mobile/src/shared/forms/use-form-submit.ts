import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { describeError, hasErrorCode, RequestError } from '@/shared/api/request-error';
import { i18n } from '@/shared/i18n/i18n';
import { playFailureFeedback, playSuccessFeedback } from '@/shared/lib/haptics';

export type FormSubmit = {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field; show it above the button. */
  formError: string | undefined;
};

/**
 * Validates the form and calls `send`, once at a time. A refusal appears beside the field that the
 * server names, or in `formError`, and the values stay.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
): FormSubmit {
  // State would update too late to stop a double tap.
  const isSendingRef = useRef(false);

  async function sendValues(values: Values): Promise<void> {
    try {
      await send(values);
      playSuccessFeedback();
    } catch (error) {
      playFailureFeedback();
      showError(form, error);
    }
  }

  function submit(): void {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    void form
      .handleSubmit(sendValues, playFailureFeedback)()
      .finally(() => {
        isSendingRef.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, formError: errors.root?.message };
}

function showError<Values extends FieldValues>(form: UseFormReturn<Values>, error: unknown): void {
  const serverFields = error instanceof RequestError ? (error.body?.fields ?? {}) : {};
  const fieldErrors = Object.entries(serverFields).filter(([name]) => name in form.getValues());
  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Values>, { message });
  }
  if (fieldErrors.length === 0) {
    const message = hasErrorCode(error, 'id_reused')
      ? i18n.t('common.errors.idReused')
      : describeError(error);
    form.setError('root', { message });
  }
}
