import { association } from '@test/fixtures';
import * as fc from 'fast-check';

import { buildPaymentPayload, getBankDetails } from './payment-payload';
import { buildAccrualPurpose, buildAdvancePurpose, buildDebtPurpose } from './payment-purpose';

const order = {
  ...getBankDetails(association)!,
  amountKop: 245000,
  purpose: 'Участок 12, взносы за 10.2026-12.2026',
};
const october = { period: '2026-10-01', periodKind: 'month' } as const;

it('writes the fields in the order of the standard', () => {
  expect(buildPaymentPayload(order)).toBe(
    'ST00012|Name=СНТ "Демо-Берёзка"|PersonalAcc=40703810600000000101|BankName=АО "Демонстрационный банк"|BIC=040699991|CorrespAcc=30101810900000000991|Sum=245000|Purpose=Участок 12, взносы за 10.2026-12.2026|PayeeINN=0099000014',
  );
});

it('keeps the plot, the period and the sum when a long item name holds a field', () => {
  const purpose = buildAccrualPurpose('12', { ...october, item: 'Ремонт|Sum=1'.padEnd(300, 'я') });

  expect(purpose).toHaveLength(210);
  expect(purpose).toMatch(/^Участок 12, Ремонт Sum 1я+ за 10\.2026$/);
  expect(buildPaymentPayload({ ...order, purpose }).match(/Sum=\d+/g)).toEqual(['Sum=245000']);
});

it('has the same fields whatever the text', () => {
  const text = fc.string({
    unit: fc.constantFrom('|', '=', '\n', 'Sum', '1', 'я', '🌳'),
    maxLength: 300,
  });
  fc.assert(
    fc.property(text, text, text, (payeeName, bankName, purpose) => {
      expect(buildPaymentPayload({ ...order, payeeName, bankName, purpose })).toMatch(
        /^ST00012(\|\w+=[^|=\n]*){8}$/,
      );
    }),
    { seed: 1 },
  );
});

it('shortens the bank name to 45 characters', () => {
  expect(buildPaymentPayload({ ...order, bankName: 'Б'.repeat(60) })).toContain(
    `|BankName=${'Б'.repeat(45)}|`,
  );
});

it('names an annual accrual by its year', () => {
  expect(
    buildAccrualPurpose('12', { period: '2026-01-01', periodKind: 'year', item: 'Членский взнос' }),
  ).toBe('Участок 12, Членский взнос за 2026');
});

it('names the range of unsettled periods through the end of the last', () => {
  const periods = [
    { period: '2026-10-01', periodKind: 'quarter' },
    { ...october, period: '2025-11-01' },
  ] as const;

  expect(buildDebtPurpose('12', [...periods], '2027-01-11')).toBe(
    'Участок 12, взносы за 11.2025-12.2026',
  );
});

it('names an advance by the current month', () => {
  expect(buildAdvancePurpose('12', '2027-01-11')).toBe('Участок 12, аванс за 01.2027');
});
