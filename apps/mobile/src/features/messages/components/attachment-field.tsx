import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LocalThumbnail, PickerHint, UploadProgress } from '@/features/files';
import { Button, IconButton } from '@/shared/components/ui/button';
import { useLocale } from '@/shared/i18n/use-locale';

import type { Attachment } from '../lib/use-attachment';
import { FileSummary } from './file-summary';

const sources = [
  { source: 'camera', labelKey: 'files.camera', icon: Camera },
  { source: 'gallery', labelKey: 'files.gallery', icon: Images },
  { source: 'pdf', labelKey: 'messages.attachment.pdf', icon: FileText },
] as const;

type AttachmentFieldProps = { attachment: Attachment; isSending: boolean };

/**
 * The chosen file, or else the places to take one from. They are not in a sheet, because iOS cannot
 * present a picker while a modal is closing.
 */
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
        <View className="flex-row flex-wrap gap-1.5">
          {sources.map(({ source, labelKey, icon }) => (
            <View key={source} className="grow">
              <Button
                label={t(labelKey)}
                icon={icon}
                variant="secondary"
                size="compact"
                isLoading={picker.activeSource === source}
                isDisabled={isSending}
                onPress={() => void attachment.pickFile(source)}
              />
            </View>
          ))}
        </View>
      )}
      <PickerHint problem={picker.problem} />
      <UploadProgress progress={attachment.uploadProgress} />
    </View>
  );
}
