import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TextField } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

import { ApplicationFormScreen } from '../components/application-form-screen';
import { useExtraPlotForm } from '../lib/use-application-forms';

export function ExtraPlotScreen(): ReactNode {
  const { t } = useLocale();
  const { rejectedId } = useLocalSearchParams<{ rejectedId?: string }>();
  const plotForm = useExtraPlotForm(rejectedId);
  return (
    <ApplicationFormScreen
      {...plotForm}
      title={t('applications.extraPlot.title')}
      commentPlaceholder={t('applications.extraPlot.commentPlaceholder')}
    >
      <TextField
        control={plotForm.form.control}
        name="plotNumbers"
        label={t('applications.extraPlot.plotNumber')}
        hint={t('applications.extraPlot.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => plotForm.form.setFocus('comment')}
      />
    </ApplicationFormScreen>
  );
}
