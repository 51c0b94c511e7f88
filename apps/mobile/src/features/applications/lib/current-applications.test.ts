import type { Application } from '@kalitka/api-types';
import { buildApplication } from '@test/application-fixtures';
import { association } from '@test/fixtures';

import { selectCurrentPlotApplications } from './current-applications';

const decidedAt = '2020-05-02T09:00:00Z';
const pending = buildApplication({ kind: 'extra_plot' });
const rejected: Application = { ...pending, status: 'rejected', decidedAt };
const approved: Application = { ...pending, status: 'approved', decidedAt };

function selectAfterDays(dayCount: number, ...applications: Application[]) {
  const now = Date.parse(decidedAt) + dayCount * 86_400_000;
  return selectCurrentPlotApplications(applications, association.id, now);
}

it('keeps a pending application however old it is', () => {
  expect(selectAfterDays(400, pending)).toEqual([pending]);
});

it.each([
  [3, approved],
  [30, rejected],
])('shows a decision for %i days', (dayCount, application) => {
  expect(selectAfterDays(dayCount - 1, application)).toEqual([application]);
  expect(selectAfterDays(dayCount, application)).toEqual([]);
});

it('drops a rejection once the member has applied again', () => {
  const newer = { ...pending, id: 'application-2', createdAt: '2020-05-03T09:00:00Z' };

  expect(selectAfterDays(2, newer, rejected)).toEqual([newer]);
});

it('leaves out join applications', () => {
  expect(selectAfterDays(0, { ...pending, kind: 'join' })).toEqual([]);
});

it('leaves out applications to a former association', () => {
  expect(selectAfterDays(0, { ...pending, association: { ...association, id: 'former' } })).toEqual(
    [],
  );
});
