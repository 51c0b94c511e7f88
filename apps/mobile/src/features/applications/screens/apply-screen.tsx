import type { AssociationSummary } from '@kalitka/api-types';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TextField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

import { ApplicationFormScreen } from '../components/application-form-screen';
import { AssociationRow } from '../components/association-row';
import { useJoinForm } from '../lib/use-application-forms';
import { useChosenAssociation } from '../lib/use-chosen-association';

export function ApplyScreen(): ReactNode {
  const { associationId } = useLocalSearchParams<{ associationId: string }>();
  const association = useChosenAssociation(associationId);
  return association ? <JoinForm association={association} /> : <Redirect href="/join" />;
}

function JoinForm({ association }: { association: AssociationSummary }): ReactNode {
  const { t } = useLocale();
  const joinForm = useJoinForm(association.id);
  const { control, setFocus } = joinForm.form;
  return (
    <ApplicationFormScreen
      {...joinForm}
      title={t('applications.title')}
      commentPlaceholder={t('applications.form.commentPlaceholder')}
    >
      <AssociationRow association={association} isLast />
      <TextField
        control={control}
        name="fullName"
        label={t('applications.form.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('plotNumbers')}
      />
      <TextField
        control={control}
        name="plotNumbers"
        label={t('applications.form.plotNumbers')}
        placeholder={t('applications.form.plotNumbersPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('applications.form.phone')}
        hint={t('applications.form.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('comment')}
      />
    </ApplicationFormScreen>
  );
}
