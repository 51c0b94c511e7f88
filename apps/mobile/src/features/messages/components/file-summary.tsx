import type { Upload } from '@kalitka/api-types';
import type { TFunction } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { formatDecimal } from '@/shared/format/numbers';
import { joinDetails } from '@/shared/format/text';
import type { Language } from '@/shared/i18n/i18n';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

type FileSummaryProps = {
  file: Omit<Upload, 'id'>;
  /** Replaces the PDF icon. */
  tile?: ReactNode;
  trailing?: ReactNode;
};

/** A file's name, kind and size, the same before and after it is sent. */
export function FileSummary({ file, tile, trailing }: FileSummaryProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const kind = file.contentType === 'application/pdf' ? 'pdf' : 'photo';
  return (
    <View className="flex-row items-center gap-2.5 rounded-tile border border-border bg-surface p-2">
      {tile ?? (!isLargeText && <IconTile icon={FileText} tone="danger" />)}
      <View className="shrink grow pr-1">
        <Text variant="labelStrong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="label" color="mutedText">
          {joinDetails(t(`messages.attachment.${kind}`), formatSize(file.sizeBytes, t, language))}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

function formatSize(sizeBytes: number, t: TFunction, language: Language): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('messages.attachment.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : t('messages.attachment.megabytes', {
        size: formatDecimal((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1), language),
      });
}
