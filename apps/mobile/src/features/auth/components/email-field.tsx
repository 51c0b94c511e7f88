import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/components/ui/text-field';
import { useLocale } from '@/shared/i18n/use-locale';

export function EmailField<Values extends FieldValues>(
  props: Omit<TextFieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useLocale();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
