import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { useLocale } from '@/shared/i18n/use-locale';
import { dropCache } from '@/shared/session/session';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  // If cached data caused the crash, it would cause it again on every start.
  const restartApp = (): void => void dropCache().then(retry);
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crash.title')}
        text={t('common.crash.text')}
        action={{ label: t('common.retry'), onPress: restartApp }}
      />
    </ScrollScreen>
  );
}
