import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { Sheet } from '@/shared/components/ui/sheet';
import { useLocale } from '@/shared/i18n/use-locale';

type DiscardGuardProps = { isActive: boolean; isSending?: boolean };

/** While `isActive`, asks before Back or a swipe leaves the screen with typed text. */
export function DiscardGuard({ isActive, isSending = false }: DiscardGuardProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isActive, ({ data: { action } }) => {
    // Any other action is the app's own, such as opening the result after a send.
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function dispatchBlockedAction(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Sheet
      isVisible={blockedAction !== undefined}
      title={t('common.discard.title')}
      text={t(isSending ? 'common.discard.sendingText' : 'common.discard.text')}
      action={{
        label: t('common.discard.confirm'),
        variant: 'danger',
        onPress: dispatchBlockedAction,
      }}
      closeLabel={t('common.discard.cancel')}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
