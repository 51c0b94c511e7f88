import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, TextInput, View } from 'react-native';

import { DiscardGuard } from '@/shared/components/screen/discard-guard';
import { useBottomInset } from '@/shared/components/screen/screen';
import { IconButton } from '@/shared/components/ui/button';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { getTextStyle, useTheme } from '@/shared/theme/theme';

import { useMessageForm } from '../lib/use-message-form';
import { AttachmentField } from './attachment-field';

type ComposerProps = { threadId: string; onSent: () => void };

/** Holds the draft itself, so that typing does not re-render the thread. */
export function Composer({ threadId, onSent }: ComposerProps): ReactNode {
  const { t } = useLocale();
  const { colors, fontScale } = useTheme();
  const bottomInset = useBottomInset();
  const [isAttaching, setIsAttaching] = useState(false);
  const { form, attachment, submit, isSubmitting, formError } = useMessageForm(threadId, () => {
    setIsAttaching(false);
    onSent();
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  const error = fieldState.error?.message ?? formError;
  const hasContent = value.trim() !== '' || attachment.file !== undefined;
  const showsAttachment = isAttaching || attachment.file !== undefined;
  const showsSources = isAttaching && !attachment.file;
  const { fontFamily, fontSize } = getTextStyle('body', fontScale);

  return (
    <View
      className="shrink gap-2 border-t border-border px-3 pt-2"
      style={{ paddingBottom: bottomInset }}
    >
      {(showsAttachment || !!error) && (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View className="gap-2">
            {showsAttachment && (
              <AttachmentField attachment={attachment} isSending={isSubmitting} />
            )}
            <ErrorNotice message={error} />
          </View>
        </ScrollView>
      )}
      <View className="flex-row items-end gap-1.5">
        {!attachment.file && (
          <IconButton
            icon={showsSources ? X : Paperclip}
            label={t(showsSources ? 'messages.attachment.hideSources' : 'messages.attachment.add')}
            onPress={() => setIsAttaching(!isAttaching)}
          />
        )}
        <View className="min-h-touch flex-1 justify-center rounded-input bg-muted px-4">
          <TextInput
            ref={ref}
            value={value}
            onChangeText={onChange}
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            multiline
            allowFontScaling={false}
            placeholderTextColor={colors.mutedText}
            cursorColor={colors.primary}
            className="max-h-32 px-0 py-3 web:outline-none web:[field-sizing:content]"
            style={{ fontFamily, fontSize, color: colors.text }}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={t('messages.send')}
          variant={hasContent ? 'primary' : 'secondary'}
          isLoading={isSubmitting || attachment.picker.activeSource !== undefined}
          onPress={hasContent ? submit : () => form.setFocus('text')}
        />
      </View>
      <DiscardGuard isActive={hasContent} isSending={isSubmitting} />
    </View>
  );
}
