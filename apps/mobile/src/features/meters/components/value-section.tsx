import type { Meter } from '@kalitka/api-types';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/button';
import { Input } from '@/shared/components/ui/input';
import { Text } from '@/shared/components/ui/text';
import { formatDate } from '@/shared/format/dates';
import { useLocale } from '@/shared/i18n/use-locale';
import { openQuestion } from '@/shared/lib/navigation';
import { useTheme } from '@/shared/theme/theme';

import { formatQuantity, formatUnit } from '../lib/meter-labels';
import { parseReadingValue, subtractValues } from '../lib/reading-value';
import type { ReadingForm } from '../lib/use-reading-form';
import { Figure } from './figure';

/** A longer value is set in smaller type, so that every digit stays visible. */
const MAX_LARGE_TYPE_LENGTH = 6;
const MAX_INPUT_LENGTH = 20;

type ValueSectionProps = {
  meter: Meter;
  plotNumber: string | undefined;
  form: ReadingForm;
  isImplausible: boolean;
};

/** The input, with the previous reading and the consumption that the typed value implies. */
export function ValueSection({
  meter,
  plotNumber,
  form,
  isImplausible,
}: ValueSectionProps): ReactNode {
  const { t, language } = useLocale();
  const { isLargeText } = useTheme();
  const label = t('meters.form.value');
  const unit = formatUnit(meter.type, language);
  const { value, problem } = form.parsed;
  const previous = meter.lastAcceptedReading;
  const formatValue = (quantity: string): string => formatQuantity(quantity, meter.type, language);

  function askAboutReplacement(): void {
    openQuestion(
      t('meters.replaced.subject', { number: plotNumber ?? '' }),
      t('meters.replaced.question', {
        type: t(`meters.types.${meter.type}`),
        serial: meter.serial,
        previous: formatValue(previous?.value ?? '0'),
        value: formatValue(parseReadingValue(form.text).value ?? '0'),
      }),
    );
  }

  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <View aria-hidden className="px-1">
          <Text variant="label" color="mutedText">
            {isLargeText ? `${label}, ${unit}` : label}
          </Text>
        </View>
        <Input
          label={label}
          value={form.text}
          error={form.fieldError}
          variant={form.text.length > MAX_LARGE_TYPE_LENGTH ? 'title' : 'amount'}
          keyboardType="decimal-pad"
          returnKeyType="done"
          autoComplete="off"
          maxLength={MAX_INPUT_LENGTH}
          readOnly={form.isSubmitting}
          // Holds the height of the larger type.
          leading={<View className="-mr-2.5 h-20" />}
          trailing={!isLargeText && <Text color="mutedText">{unit}</Text>}
          onChangeText={form.changeText}
        />
      </View>
      {!!form.fieldError && problem === 'tooLow' && (
        <Button
          label={t('meters.replaced.action')}
          variant="soft"
          size="compact"
          onPress={askAboutReplacement}
        />
      )}
      {previous && (
        <>
          <Figure
            label={t('meters.form.consumption')}
            value={value === undefined ? '—' : formatValue(subtractValues(value, previous.value))}
            color={value === undefined ? 'mutedText' : isImplausible ? 'danger' : 'primary'}
          />
          <Figure
            label={t('meters.form.previous')}
            detail={t('meters.form.acceptedOn', { date: formatDate(previous.date, language) })}
            value={formatValue(previous.value)}
          />
        </>
      )}
    </View>
  );
}
