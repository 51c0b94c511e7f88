import { zodResolver } from '@hookform/resolvers/zod';
import type { ApplicationRequest } from '@kalitka/api-types';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z, type ZodString } from 'zod/v3';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/shared/forms/schemas';
import { useClientId } from '@/shared/forms/use-client-id';
import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';

import { createApplication } from '../services/applications-api';
import { findLatestJoinApplication } from './current-applications';
import { applicationsQuery } from './queries';

const MAX_PHONE_LENGTH = 50;

type PlotValues = { plotNumbers: string; comment: string };
type JoinValues = PlotValues & { fullName: string; phone: string };

export type ApplicationForm<Values extends FieldValues> = FormSubmit & {
  form: UseFormReturn<Values>;
};

/** Starts from the previous application, so that applying again needs only the correction. */
export function useJoinForm(associationId: string): ApplicationForm<JoinValues> {
  const { t } = useLocale();
  const sendApplication = useSendApplication();
  const previous = findLatestJoinApplication(useQuery(applicationsQuery).data);
  const schema = z.object({
    ...createPlotFieldSchemas(t),
    fullName: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    // The server parses the number, in whatever way it is written.
    phone: createRequiredTextSchema(t, MAX_PHONE_LENGTH),
  });
  const form = useForm<JoinValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      fullName: previous?.fullName ?? '',
      plotNumbers: previous?.plotNumbers ?? '',
      phone: previous?.phone ?? '',
      comment: previous?.comment ?? '',
    },
  });
  const formSubmit = useFormSubmit(form, async (values) => {
    await sendApplication({ kind: 'join', associationId, ...values });
    router.dismissTo('/join');
  });
  return { form, ...formSubmit };
}

/** Starts from the application that `rejectedId` names, if any. */
export function useExtraPlotForm(rejectedId: string | undefined): ApplicationForm<PlotValues> {
  const { t } = useLocale();
  const sendApplication = useSendApplication();
  const rejected = useQuery(applicationsQuery).data?.find(({ id }) => id === rejectedId);
  const form = useForm<PlotValues>({
    resolver: zodResolver(z.object(createPlotFieldSchemas(t))),
    defaultValues: { plotNumbers: rejected?.plotNumbers ?? '', comment: rejected?.comment ?? '' },
  });
  const formSubmit = useFormSubmit(form, async (values) => {
    await sendApplication({ kind: 'extra_plot', ...values });
    router.dismissTo('/plot');
  });
  return { form, ...formSubmit };
}

function createPlotFieldSchemas(t: TFunction): Record<keyof PlotValues, ZodString> {
  return {
    plotNumbers: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    comment: createOptionalTextSchema(t, MAX_TEXT_LENGTH),
  };
}

function useSendApplication(): (request: ApplicationRequest) => Promise<void> {
  const queryClient = useQueryClient();
  const sendWithId = useClientId();
  return async (request) => {
    const created = await sendWithId((id) => createApplication({ ...request, id }));
    // A live update may have listed the application already, and in a later status.
    queryClient.setQueryData(applicationsQuery.queryKey, (applications = []) =>
      applications.some(({ id }) => id === created.id) ? applications : [created, ...applications],
    );
    // This replaces a refetch that began before the write and would drop the application again.
    void queryClient.invalidateQueries({ queryKey: applicationsQuery.queryKey });
  };
}
