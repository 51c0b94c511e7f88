import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';

import { IconButton } from './button';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps<Values extends FieldValues> = Omit<
  InputProps,
  'error' | 'value' | 'ref'
> & {
  control: Control<Values>;
  name: Path<Values>;
  hint?: string;
};

/** A labelled input bound to a form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <View className="gap-1.5">
      <View aria-hidden className="px-1">
        <Text variant="label" color="mutedText">
          {props.label}
        </Text>
      </View>
      <Input
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error?.message}
      />
      {!!hint && !error && (
        <View className="px-1">
          <Text variant="label" color="mutedText">
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View className="-mr-2">
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}
