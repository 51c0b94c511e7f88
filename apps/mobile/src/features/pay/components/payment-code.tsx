import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Text } from '@/shared/components/ui/text';
import { formatMoney } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';
import { fixedColors, sizes } from '@/shared/theme/theme';

import { buildPaymentPayload, type PaymentOrder } from '../lib/payment-payload';

const MAX_CODE_SIZE = 264;
/** The shortest payload needs 45 modules a side, so this margin is never under the required 4. */
const QUIET_ZONE_RATIO = 4 / 45;

type PaymentCodeProps = { order: PaymentOrder; onSvgChange: (svg: Svg | null) => void };

export function PaymentCode({ order, onSvgChange }: PaymentCodeProps): ReactNode {
  const { t, language } = useLocale();
  const size = Math.min(useWindowDimensions().width - 4 * sizes.gutter, MAX_CODE_SIZE);
  return (
    <View className="items-center gap-2 rounded-card border border-border bg-surface px-4 pb-4 pt-3">
      <View
        accessible
        role="img"
        aria-label={t('pay.codeLabel', { amount: formatMoney(order.amountKop, language) })}
        className="overflow-hidden rounded-bar"
      >
        {/* Black on opaque white in both themes, or a banking app cannot read it. */}
        <QRCode
          value={buildPaymentPayload(order)}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          ecl="M"
          color={fixedColors.black}
          backgroundColor={fixedColors.white}
          getRef={onSvgChange}
        />
      </View>
      <View className="gap-0.5 self-stretch">
        <Text variant="bodyStrong" align="center">
          {order.payeeName}
        </Text>
        <Text variant="label" color="mutedText" align="center">
          {order.purpose}
        </Text>
      </View>
    </View>
  );
}
