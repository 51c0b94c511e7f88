import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';
import { getTextStyle, type TextVariant, useTheme } from '@/shared/theme/theme';

import { InlineError } from './inline-error';

export type InputProps = Omit<TextInputProps, 'style' | 'className'> & {
  /** Read by screen readers; TextField also shows it. */
  label: string;
  error?: string;
  variant?: TextVariant;
  align?: 'left' | 'center' | 'right';
  /** A multiline input starts this tall. */
  height?: 'regular' | 'tall';
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The filled input with its error line. Forms use it through TextField. */
export function Input({
  label,
  error,
  variant = 'body',
  align,
  height = 'regular',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const { t } = useLocale();
  const { colors, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, fontScale);
  const restingClassName = isFocused ? 'border-primary bg-surface' : 'border-muted bg-muted';
  return (
    <View className="gap-1.5">
      <View
        className={`min-h-input flex-row items-center gap-2.5 rounded-input border px-4 ${error ? 'border-danger bg-surface' : restingClassName}`}
      >
        {leading}
        <TextInput
          {...props}
          aria-label={label}
          accessibilityHint={error}
          // iOS labels the button above a number pad in English by default.
          inputAccessoryViewButtonLabel={t(
            props.returnKeyType === 'next' ? 'common.next' : 'common.done',
          )}
          allowFontScaling={false}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.primary}
          textAlignVertical={height === 'tall' ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 self-stretch py-3.5 web:outline-none ${height === 'tall' ? 'min-h-32 web:[field-sizing:content]' : ''}`}
          style={{ fontFamily, fontSize, color: colors.text, textAlign: align }}
        />
        {trailing}
      </View>
      {!!error && <InlineError message={error} />}
    </View>
  );
}
