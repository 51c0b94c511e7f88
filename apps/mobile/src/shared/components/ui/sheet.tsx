import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/shared/i18n/use-locale';
import { sizes, ThemeScope } from '@/shared/theme/theme';

import { Button, type ButtonProps } from './button';
import { ErrorNotice } from './notice';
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
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                padding: sizes.gutter,
                paddingBottom: insets.bottom + sizes.gutter / 2,
              }}
            >
              <View className="gap-3 pt-1">
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {!!text && <Text color="mutedText">{text}</Text>}
                {children}
                <ErrorNotice message={error} />
                <View className="gap-1 pt-1">
                  {action && <Button {...action} />}
                  <Button
                    label={closeLabel ?? t('common.close')}
                    variant="plain"
                    onPress={onClose}
                  />
                </View>
              </View>
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
