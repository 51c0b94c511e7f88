import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LocalThumbnail, PickerHint, UploadProgress } from '@/features/files';
import { IconButton } from '@/shared/components/ui/button';
import { useLocale } from '@/shared/i18n/use-locale';

import type { Attachment } from '../lib/use-attachment';
import { FileSummary } from './file-summary';
import { SourceButtons } from './source-buttons';

type AttachmentFieldProps = { attachment: Attachment; isSending: boolean };

/** The chosen file, or else the sources to take one from. */
export function AttachmentField({ attachment, isSending }: AttachmentFieldProps): ReactNode {
  const { t } = useLocale();
  const { file, picker } = attachment;
  return (
    <View className="gap-2">
      {file ? (
        <FileSummary
          file={file}
          tile={file.contentType === 'image/jpeg' ? <LocalThumbnail uri={file.uri} /> : undefined}
          trailing={
            !isSending && (
              <IconButton
                icon={X}
                label={t('messages.attachment.remove')}
                onPress={attachment.removeFile}
              />
            )
          }
        />
      ) : (
        <SourceButtons
          activeSource={picker.activeSource}
          isDisabled={isSending}
          onSelect={(source) => void attachment.pickFile(source)}
        />
      )}
      <PickerHint problem={picker.problem} />
      <UploadProgress progress={attachment.uploadProgress} />
    </View>
  );
}
