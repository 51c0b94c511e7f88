import { zodResolver } from '@hookform/resolvers/zod';
import type { Meter } from '@kalitka/api-types';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { type FilePicker, type FileSource, useFilePicker, useUpload } from '@/features/files';
import { useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';

import { discardDraft, getDraft, getDraftFile, receiveDraftPhoto, updateDraft } from './drafts';
import { type ParsedValue, parseReadingValue } from './reading-value';
import { sendReading } from './send-reading';

export type ReadingForm = {
  text: string;
  parsed: ParsedValue;
  fieldError: string | undefined;
  formError: string | undefined;
  changeText: (text: string) => void;
  picker: FilePicker;
  pickPhoto: (source: FileSource) => Promise<void>;
  removePhoto: () => void;
  submit: (options: { includesPhoto: boolean }) => void;
  isSubmitting: boolean;
  uploadProgress: number | undefined;
  hasUploadFailed: boolean;
  /** Set once the server is known to hold the reading. */
  sentReadingId: string | undefined;
};

/** Every change goes to the meter's draft at once. The drafts must have loaded. */
export function useReadingForm(meter: Meter): ReadingForm {
  const { t } = useLocale();
  const parseValue = (text: string): ParsedValue =>
    parseReadingValue(text, meter.lastAcceptedReading?.value);
  const valueSchema = z.string().transform((text, context) => {
    const { value, problem } = parseValue(text);
    if (problem) context.addIssue({ code: 'custom', message: t(`meters.errors.${problem}`) });
    return value ?? z.NEVER;
  });
  const form = useForm<{ value: string }>({
    resolver: zodResolver(z.object({ value: valueSchema })),
    defaultValues: { value: getDraft(meter.id)?.text ?? '' },
    // A half-typed value is always too low, so an error waits for the next submission.
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'value' });
  const picker = useFilePicker();
  const upload = useUpload();
  const includesPhotoRef = useRef(true);
  const isPickingRef = useRef(false);
  const [attemptId, setAttemptId] = useState(() => getDraft(meter.id)?.attempt?.id);
  const [responseId, setResponseId] = useState<string>();

  const { submit, isSubmitting, formError } = useFormSubmit(form, async ({ value }) => {
    const file = includesPhotoRef.current ? getDraftFile(getDraft(meter.id)) : undefined;
    const reading = await upload.sendWithFile(file, async (photoId) => {
      const id = await recordAttempt(meter.id, photoId);
      setAttemptId(id);
      const sentReading = await sendReading({ id, meterId: meter.id, value, photoId });
      // The member may have reopened the form and edited the draft during the request.
      if (getDraft(meter.id)?.attempt?.id === id) await discardDraft(meter.id);
      return sentReading;
    });
    setResponseId(reading.id);
  });

  function clearAttempt(): void {
    setAttemptId(undefined);
    form.clearErrors('root');
  }

  function changeText(text: string): void {
    field.onChange(text);
    form.clearErrors('value');
    clearAttempt();
    void updateDraft(meter.id, { text, takenAt: new Date().toISOString(), attempt: undefined });
  }

  async function pickPhoto(source: FileSource): Promise<void> {
    // A second tap would end the wait for the photo while the camera is still open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    await updateDraft(meter.id, { isAwaitingPhoto: true });
    const file = await picker.pickFile(source);
    if (file) clearAttempt();
    await receiveDraftPhoto(meter.id, file);
    isPickingRef.current = false;
  }

  function removePhoto(): void {
    clearAttempt();
    void updateDraft(meter.id, { photo: undefined, attempt: undefined });
  }

  // A live update can show that a request arrived although its response did not.
  const hasAttemptArrived = attemptId !== undefined && attemptId === meter.latestReading?.id;
  return {
    text: field.value,
    parsed: parseValue(field.value),
    fieldError: fieldState.error?.message,
    formError,
    changeText,
    picker,
    pickPhoto,
    removePhoto,
    submit: ({ includesPhoto }) => {
      includesPhotoRef.current = includesPhoto;
      submit();
    },
    isSubmitting,
    uploadProgress: upload.progress,
    hasUploadFailed: upload.hasFailed && formError !== undefined,
    sentReadingId: hasAttemptArrived ? attemptId : responseId,
  };
}

/**
 * Returns the request's id, stored before the request leaves. The same content keeps its id, so a
 * retry after a timeout or a restart makes no duplicate.
 */
async function recordAttempt(meterId: string, photoId: string | undefined): Promise<string> {
  const { attempt, photo } = getDraft(meterId) ?? {};
  const id = attempt && attempt.photoId === photoId ? attempt.id : randomUUID();
  await updateDraft(meterId, {
    attempt: { id, photoId },
    photo: photo && { ...photo, uploadId: photoId ?? photo.uploadId },
  });
  return id;
}
