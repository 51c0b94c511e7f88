import * as Clipboard from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/shared/components/ui/button';
import { Icon } from '@/shared/components/ui/icon';
import { Notice } from '@/shared/components/ui/notice';
import { Sheet } from '@/shared/components/ui/sheet';
import { Text } from '@/shared/components/ui/text';
import { formatEditableAmount, removeGrouping } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { playSuccessFeedback } from '@/shared/lib/haptics';

import type { PaymentOrder } from '../lib/payment-payload';

const FIELD_NAMES = [
  'payeeName',
  'inn',
  'account',
  'bankName',
  'bic',
  'corrAccount',
  'amount',
  'purpose',
] as const;

/** Copies all the details, and opens a sheet that copies each alone for a bank's transfer form. */
export function CopyDetailsButton({ order }: { order: PaymentOrder }): ReactNode {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [copiedLabel, setCopiedLabel] = useState<string>();
  // Russian banks' forms take a decimal comma and no grouping.
  const values = { ...order, amount: removeGrouping(formatEditableAmount(order.amountKop, 'ru')) };
  const fields = FIELD_NAMES.map((name) => ({
    label: t(`pay.fields.${name}`),
    value: values[name] ?? '',
  })).filter(({ value }) => value);

  async function copyText(text: string, label?: string): Promise<void> {
    await Clipboard.setStringAsync(text);
    playSuccessFeedback();
    setCopiedLabel(label);
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        label={t('pay.copy')}
        icon={Copy}
        variant="secondary"
        onPress={() =>
          void copyText(fields.map(({ label, value }) => `${label}: ${value}`).join('\n'))
        }
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('pay.detailsTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Notice
          tone="primary"
          icon={Check}
          isAlert
          text={copiedLabel ? t('pay.copiedField', { field: copiedLabel }) : t('pay.copiedAll')}
        />
        <View>
          {fields.map(({ label, value }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => void copyText(value, label)}
              className="flex-row items-center gap-3 border-b border-border py-2 active:opacity-60"
            >
              <View className="flex-1">
                <Text variant="label" color="mutedText">
                  {label}
                </Text>
                <Text variant="bodyStrong">{groupAccountDigits(value)}</Text>
              </View>
              {label === copiedLabel ? (
                <Icon icon={Check} color="primary" />
              ) : (
                <Icon icon={Copy} color="mutedText" size="small" />
              )}
            </Pressable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** Twenty digits in a row cannot be compared or retyped. Any other value is returned unchanged. */
function groupAccountDigits(value: string): string {
  return /^\d{20}$/.test(value) ? value.replace(/\d{4}(?=\d)/g, '$& ') : value;
}
