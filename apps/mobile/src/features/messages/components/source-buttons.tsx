import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { FileSource } from '@/features/files';
import { Icon } from '@/shared/components/ui/icon';
import { Text } from '@/shared/components/ui/text';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

const sources = [
  { source: 'camera', labelKey: 'files.camera', icon: Camera },
  { source: 'gallery', labelKey: 'files.gallery', icon: Images },
  { source: 'pdf', labelKey: 'messages.attachment.pdf', icon: FileText },
] as const;

type SourceButtonsProps = {
  activeSource: FileSource | undefined;
  isDisabled: boolean;
  onSelect: (source: FileSource) => void;
};

/** Not in a sheet, because iOS cannot present a picker while a modal is closing. */
export function SourceButtons({
  activeSource,
  isDisabled,
  onSelect,
}: SourceButtonsProps): ReactNode {
  const { t } = useLocale();
  const { colors, isLargeText } = useTheme();
  const color = isDisabled ? 'mutedText' : 'text';
  return (
    <View className="flex-row flex-wrap gap-2">
      {sources.map(({ source, labelKey, icon }) => (
        <Pressable
          key={source}
          role="button"
          aria-busy={source === activeSource}
          disabled={isDisabled}
          onPress={() => onSelect(source)}
          className={`grow items-center gap-1 rounded-input bg-muted px-1.5 py-2.5 active:opacity-70 ${isLargeText ? '' : 'basis-0'}`}
        >
          <View className="h-6 justify-center">
            {source === activeSource ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
              <Icon icon={icon} color={color} />
            )}
          </View>
          <Text variant="labelStrong" color={color}>
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
