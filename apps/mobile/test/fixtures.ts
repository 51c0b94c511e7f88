import type { Account, Accrual, Association, Plot } from '@kalitka/api-types';

export const association: Association = {
  id: 'association-1',
  name: 'Birch Grove',
  region: 'Moscow Region',
  timeZone: 'Europe/Moscow',
  utcOffsetMinutes: 180,
  inn: '0099000014',
  payeeName: 'СНТ "Демо-Берёзка"',
  account: '40703810600000000101',
  bankName: 'АО "Демонстрационный банк"',
  bic: '040699991',
  corrAccount: '30101810900000000991',
};

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    email: 'anna@example.com',
    emailConfirmed: true,
    fullName: 'Anna Sokolova',
    status: 'member',
    canVote: true,
    notificationsEnabled: true,
    locale: 'en',
    association,
    ...overrides,
  };
}

export function buildPlot(overrides: Partial<Plot> = {}): Plot {
  return {
    id: 'plot-12',
    number: '12',
    areaM2: '600',
    debtKop: 245000,
    overdueKop: 0,
    advanceKop: 0,
    documents: [],
    ...overrides,
  };
}

export function buildAccrual(overrides: Partial<Accrual> = {}): Accrual {
  const amountKop = overrides.amountKop ?? 245000;
  return {
    id: 'accrual-1',
    plotId: 'plot-12',
    period: '2020-10-01',
    periodKind: 'month',
    item: 'Road repair',
    category: 'target',
    amountKop,
    dueDate: '2020-11-15',
    formulaText: 'Fixed sum for a plot',
    formulaInputs: [],
    penaltyKop: 0,
    paidKop: 0,
    outstandingKop: amountKop,
    ...overrides,
  };
}
