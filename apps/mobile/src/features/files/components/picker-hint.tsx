import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ErrorNotice, Notice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';

import type { PickerProblem } from '../lib/pickers';

/** Says why a picker gave no file; a refused permission also gets a link to settings. */
export function PickerHint({ problem }: { problem: PickerProblem | undefined }): ReactNode {
  const { t } = useLocale();
  if (!problem) return null;
  const text = t(`files.problems.${problem}`);
  if (problem !== 'cameraDenied' && problem !== 'galleryDenied') {
    return <ErrorNotice message={text} />;
  }
  return (
    <Notice
      tone="warning"
      icon={problem === 'cameraDenied' ? CameraOff : ImageOff}
      text={text}
      action={{ label: t('files.openSettings'), onPress: () => void Linking.openSettings() }}
      isAlert
    />
  );
}
