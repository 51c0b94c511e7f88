import type { Plot } from '@kalitka/api-types';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { Pressable, type TextInput } from 'react-native';
import type Svg from 'react-native-svg';

import { AdvanceNotice } from '@/features/billing';
import { ScreenActions } from '@/shared/components/screen/scroll-screen';
import { Button } from '@/shared/components/ui/button';
import { Card } from '@/shared/components/ui/card';
import { EmptyState } from '@/shared/components/ui/empty-state';
import { Icon } from '@/shared/components/ui/icon';
import { Input } from '@/shared/components/ui/input';
import { ErrorNotice, Notice } from '@/shared/components/ui/notice';
import { Skeleton, SkeletonShape } from '@/shared/components/ui/skeleton';
import { Text } from '@/shared/components/ui/text';
import { convertToRoubles } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { useTheme } from '@/shared/theme/theme';

import type { BankDetails, PaymentOrder } from '../lib/payment-payload';
import { shareCode } from '../lib/share-code';
import { usePaymentForm } from '../lib/use-payment-form';
import { CopyDetailsButton } from './copy-details-button';
import { PaymentCode } from './payment-code';

type PaymentPanelProps = { plot: Plot; accrualId: string | undefined; bankDetails: BankDetails };

export function PaymentPanel({ plot, accrualId, bankDetails }: PaymentPanelProps): ReactNode {
  const { t } = useLocale();
  const { isLargeText } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const { amountText, setAmountText, amountError, amountKop, purpose } = usePaymentForm(
    plot,
    accrualId,
  );
  return (
    <>
      {isLargeText && (
        <Text variant="label" color="mutedText" aria-hidden>
          {t('pay.amount')}
        </Text>
      )}
      <Input
        ref={inputRef}
        label={t('pay.amount')}
        value={amountText}
        onChangeText={setAmountText}
        error={amountError}
        placeholder={t('pay.amountPlaceholder')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        variant="title"
        align="right"
        leading={
          !isLargeText && (
            <Text color="mutedText" aria-hidden>
              {t('pay.amount')}
            </Text>
          )
        }
        trailing={
          <Pressable
            accessible={false}
            aria-hidden
            tabIndex={-1}
            hitSlop={12}
            className="-ml-1 flex-row items-center gap-2.5"
            onPress={() => inputRef.current?.focus()}
          >
            <Text variant="title">₽</Text>
            <Icon icon={Pencil} color="mutedText" size="small" />
          </Pressable>
        }
      />
      <AdvanceNotice plot={plot} />
      {purpose === undefined && (
        <Skeleton>
          <SkeletonShape shape="card" />
        </Skeleton>
      )}
      {purpose !== undefined && amountKop === undefined && (
        <Card>
          <EmptyState
            icon={QrCode}
            tone="neutral"
            title={t(amountError ? 'pay.correctAmount' : 'pay.enterAmount')}
          />
        </Card>
      )}
      {purpose !== undefined && amountKop !== undefined && (
        <CodeWithActions order={{ ...bankDetails, amountKop, purpose }} />
      )}
    </>
  );
}

function CodeWithActions({ order }: { order: PaymentOrder }): ReactNode {
  const { t } = useLocale();
  const [svg, setSvg] = useState<Svg | null>(null);
  const share = useMutation({
    mutationFn: (code: Svg) => shareCode(code, `kalitka-${convertToRoubles(order.amountKop)}.png`),
  });
  return (
    <>
      <PaymentCode order={order} onSvgChange={setSvg} />
      <Notice text={t('pay.note')} />
      <ScreenActions>
        <ErrorNotice message={share.isError ? t('pay.shareFailed') : undefined} />
        <Button
          label={t('pay.share')}
          icon={Share}
          isLoading={share.isPending}
          onPress={() => svg && share.mutate(svg)}
        />
        <CopyDetailsButton order={order} />
      </ScreenActions>
    </>
  );
}
