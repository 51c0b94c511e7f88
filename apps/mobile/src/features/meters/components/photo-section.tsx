import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { type LocalFile, LocalThumbnail, PhotoViewer, PickerHint } from '@/features/files';
import { Button } from '@/shared/components/ui/button';
import { Section } from '@/shared/components/ui/section';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import type { ReadingForm } from '../lib/use-reading-form';

const sources = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: ImageIcon },
] as const;

type PhotoSectionProps = { form: ReadingForm; photo: LocalFile | undefined };

export function PhotoSection({ form, photo }: PhotoSectionProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const title = t('meters.photo.title');
  const { activeSource, problem } = form.picker;
  return (
    <Section title={title} detail={photo ? undefined : t('meters.photo.optional')}>
      <View className="gap-2.5">
        {photo ? (
          <View className="flex-row flex-wrap items-center gap-3.5">
            <Pressable
              role="button"
              aria-label={t('meters.photo.view')}
              className="active:opacity-60"
              onPress={() => setIsViewerOpen(true)}
            >
              <LocalThumbnail uri={photo.uri} size="preview" />
            </Pressable>
            <Button
              label={t('meters.photo.remove')}
              icon={Trash}
              variant="secondary"
              size="compact"
              isDisabled={form.isSubmitting}
              onPress={form.removePhoto}
            />
          </View>
        ) : (
          <View className={`gap-2.5 ${isLargeText ? '' : 'flex-row'}`}>
            {sources.map(({ source, icon }) => (
              <View key={source} className={isLargeText ? '' : 'flex-1'}>
                <Button
                  label={t(`files.${source}`)}
                  icon={icon}
                  variant="secondary"
                  isLoading={activeSource === source}
                  isDisabled={form.isSubmitting}
                  onPress={() => void form.pickPhoto(source)}
                />
              </View>
            ))}
          </View>
        )}
        <PickerHint problem={problem} />
      </View>
      {photo && isViewerOpen && (
        <PhotoViewer
          title={title}
          photo={{ uri: photo.uri }}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </Section>
  );
}
