import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { describeError } from '@/shared/api/request-error';
import { RootHeader } from '@/shared/components/screen/header';
import { Screen, useBottomInset } from '@/shared/components/screen/screen';
import { useLastError } from '@/shared/components/screen/use-last-error';
import { Button, IconButton } from '@/shared/components/ui/button';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { ThemeScope, useTheme } from '@/shared/theme/theme';

import { createImageSourceQuery } from '../lib/queries';
import { useOpenUpload } from '../lib/use-open-upload';

type PhotoViewerProps = {
  title: string;
  /** An upload, or a photo that is still on the phone. */
  photo: { uploadId: string } | { uri: string };
  onClose: () => void;
};

/** Covers the screen with one photo for as long as it is mounted. */
export function PhotoViewer({ title, photo, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useLocale();
  const isMotionReduced = useReducedMotion();
  const bottomInset = useBottomInset();
  const closeButton = (
    <IconButton icon={X} label={t('common.close')} variant="secondary" onPress={onClose} />
  );
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Screen header={<RootHeader title={title} trailing={closeButton} />}>
          <View
            className="flex-1 gap-3 pt-2"
            style={{ paddingBottom: bottomInset }}
            onAccessibilityEscape={onClose}
          >
            {'uri' in photo ? (
              <Image
                accessible
                accessibilityLabel={title}
                source={photo}
                contentFit="contain"
                style={{ flex: 1 }}
              />
            ) : (
              <UploadedPhoto uploadId={photo.uploadId} label={title} />
            )}
          </View>
        </Screen>
      </ThemeScope>
    </Modal>
  );
}

function UploadedPhoto({ uploadId, label }: { uploadId: string; label: string }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const source = useQuery(createImageSourceQuery(uploadId));
  const sourceError = useLastError(source);
  const opener = useOpenUpload();
  const [isLoaded, setIsLoaded] = useState(false);
  // The time of the source whose download failed; a newer source gets another attempt.
  const [failedSourceTime, setFailedSourceTime] = useState<number>();

  if (source.data ? failedSourceTime === source.dataUpdatedAt : sourceError) {
    return (
      <View className="grow px-gutter">
        <EmptyState
          icon={ImageOff}
          tone="warning"
          title={t('files.photoFailed')}
          text={sourceError ? describeError(sourceError) : undefined}
          action={{
            label: t('common.retry'),
            isLoading: source.isFetching,
            onPress: () => void source.refetch(),
          }}
        />
      </View>
    );
  }
  return (
    <>
      <View className="flex-1 justify-center">
        {!isLoaded && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        <Image
          accessible
          accessibilityLabel={label}
          source={source.data}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedSourceTime(source.dataUpdatedAt)}
        />
      </View>
      <View className="gap-2.5 px-gutter">
        <ErrorNotice message={opener.error ? describeError(opener.error) : undefined} />
        <Button
          label={t('files.openInBrowser')}
          variant="secondary"
          isLoading={opener.isPending}
          onPress={() => opener.mutate(uploadId)}
        />
      </View>
    </>
  );
}
