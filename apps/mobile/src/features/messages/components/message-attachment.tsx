import type { Upload } from '@kalitka/api-types';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { UploadThumbnail, useOpenUpload } from '@/features/files';
import { describeError } from '@/shared/api/request-error';
import { Icon } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { FileSummary } from './file-summary';

/** Opens the file in the system browser. */
export function MessageAttachment({ upload }: { upload: Upload }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const opener = useOpenUpload();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('messages.attachment.open', { name: upload.name })}
        aria-busy={opener.isPending}
        disabled={opener.isPending}
        onPress={() => opener.mutate(upload.id)}
        className="justify-center active:opacity-60"
      >
        <View className={opener.isPending ? 'opacity-40' : 'opacity-100'}>
          {upload.contentType === 'application/pdf' ? (
            <FileSummary file={upload} />
          ) : (
            <UploadThumbnail
              uploadId={upload.id}
              size="large"
              fallback={<Icon icon={ImageIcon} color="mutedText" size="hero" />}
            />
          )}
        </View>
        {opener.isPending && (
          <View className="absolute self-center">
            <ActivityIndicator aria-hidden color={colors.primary} />
          </View>
        )}
      </Pressable>
      <ErrorNotice message={opener.error ? describeError(opener.error) : undefined} />
    </>
  );
}
