import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { useLocale } from '@/shared/i18n/use-locale';
import { goToStart } from '@/shared/lib/navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <ScrollScreen>
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        text={t('common.notFound.text')}
        action={{ label: t('common.notFound.action'), onPress: goToStart }}
      />
    </ScrollScreen>
  );
}
