import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/shared/components/screen/screen';
import { useLocale } from '@/shared/i18n/use-locale';
import { ThemeScope } from '@/shared/theme/theme';

import { Button, type ButtonProps } from './button';
import { InlineError } from './inline-error';
import { SheetBody } from './sheet-body';
import { Text } from './text';

type SheetProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  text?: string;
  /** The step that the sheet asks about. */
  action?: ButtonProps;
  error?: string;
  closeLabel?: string;
  onClose: () => void;
}>;

/** A bottom sheet for a choice or a review step. It holds no text input. */
export function Sheet({
  isVisible,
  title,
  text,
  action,
  error,
  closeLabel,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="min-h-touch flex-1"
            onPress={onClose}
          />
          <View
            className="shrink overflow-hidden rounded-t-card bg-surface"
            onAccessibilityEscape={onClose}
          >
            <SheetBody>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {!!text && <Text color="mutedText">{text}</Text>}
              {children}
            </SheetBody>
            {/* Outside the scroll view, so that large text never hides the way out. */}
            <View className="gap-1 px-gutter pt-3" style={{ paddingBottom: bottomInset }}>
              {!!error && (
                <View className="pb-2">
                  <InlineError message={error} />
                </View>
              )}
              {action && <Button {...action} />}
              <Button label={closeLabel ?? t('common.close')} variant="plain" onPress={onClose} />
            </View>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
