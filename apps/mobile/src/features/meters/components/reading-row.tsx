import type { MeterType, Reading } from '@kalitka/api-types';
import Gauge from 'lucide-react-native/icons/gauge';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoViewer, UploadThumbnail } from '@/features/files';
import { Icon, IconTile } from '@/shared/components/ui/icon';
import { Row, RowFooter } from '@/shared/components/ui/row';
import { Text } from '@/shared/components/ui/text';
import { formatDay } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import { formatQuantity } from '../lib/meter-labels';
import { StatusBadge } from './status-badge';

type ReadingRowProps = { reading: Reading; type: MeterType; isLast: boolean };

/** A row with a photo opens it on the whole screen. */
export const ReadingRow = memo(function ReadingRow({
  reading: { value, date, status, consumption, photoId, reason },
  type,
  isLast,
}: ReadingRowProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const title = formatQuantity(value, type, language);
  const thumbnail = photoId && (
    <View accessible role="img" aria-label={t('meters.photo.title')}>
      <UploadThumbnail uploadId={photoId} fallback={<Icon icon={ImageIcon} />} />
    </View>
  );
  return (
    <>
      <Row
        leading={thumbnail || <IconTile icon={Gauge} />}
        title={title}
        subtitle={joinDetails(
          formatDay(date, language),
          consumption !== undefined && `+${formatQuantity(consumption, type, language)}`,
        )}
        trailing={
          <>
            {isLargeText && thumbnail}
            <StatusBadge status={status} />
          </>
        }
        isLast={isLast || !!reason}
        onPress={photoId ? () => setIsPhotoOpen(true) : undefined}
      />
      {!!reason && (
        <RowFooter isLast={isLast}>
          <View className="-mt-2 pb-3">
            <Text variant="label" color="danger">
              {reason}
            </Text>
          </View>
        </RowFooter>
      )}
      {photoId && isPhotoOpen && (
        <PhotoViewer
          title={title}
          photo={{ uploadId: photoId }}
          onClose={() => setIsPhotoOpen(false)}
        />
      )}
    </>
  );
});
