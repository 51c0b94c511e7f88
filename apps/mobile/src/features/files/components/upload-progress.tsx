import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';

/** Renders nothing while `progress` is undefined. */
export function UploadProgress({ progress }: { progress: number | undefined }): ReactNode {
  const { t } = useLocale();
  if (progress === undefined) return null;
  const percent = Math.round(progress * 100);
  const label = t('files.uploading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5 px-1"
    >
      <Text variant="label" color="mutedText">
        {label}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
