import { association, buildAccount, buildAccrual, buildPlot } from '@test/fixtures';
import { mockJson, mockRoute } from '@test/mock-server';
import { pressButton, renderSignedInApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

const payment = {
  id: 'payment-1',
  plotId: 'plot-12',
  date: '2020-11-30',
  amountKop: 150000,
  source: 'Bank transfer',
};

describe('accrual history', () => {
  it('names an annual accrual by its year alone', async () => {
    mockJson('get', '/accruals', {
      items: [buildAccrual({ period: '2026-01-01', periodKind: 'year' })],
    });
    await renderSignedInApp('/accruals?plotId=plot-12');

    expect(await screen.findByText(/^2026 · due/)).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    mockRoute('get', '/accruals', ({ url }) =>
      HttpResponse.json(
        url.searchParams.has('cursor')
          ? { items: [buildAccrual({ id: 'old', item: 'Old fee' })] }
          : { items: [buildAccrual()], nextCursor: 'next' },
      ),
    );
    await renderSignedInApp('/accruals?plotId=plot-12');

    await pressButton('Show more');

    expect(await screen.findByText('Old fee')).toBeOnTheScreen();
  });
});

describe('accrual detail', () => {
  it("shows a penalty's base when the board gave one", async () => {
    const penalty = {
      from: '2020-07-01',
      to: '2020-07-20',
      days: 20,
      ratePct: '0.1',
      amountKop: 18000,
    };
    mockJson('get', '/accruals/accrual-1/breakdown', {
      accrual: buildAccrual(),
      penalties: [{ ...penalty, baseKop: 900000 }, penalty],
      allocations: [],
      outstandingKop: 281000,
    });
    await renderSignedInApp('/accruals/accrual-1');

    expect(await screen.findAllByText('20 days at 0.1% a day')).toHaveLength(2);
    expect(screen.getByText(/^on /)).toHaveTextContent('on 9,000.00 ₽');
  });

  it("offers no more than the plot's debt after a recalculation", async () => {
    mockJson('get', '/plots', { items: [buildPlot({ debtKop: 45000 })] });
    await renderSignedInApp('/accruals/accrual-1');

    expect(await screen.findByRole('button', { name: /^Pay 450.00/ })).toBeOnTheScreen();
  });

  it('says when the accrual has been removed', async () => {
    mockJson(
      'get',
      '/accruals/removed/breakdown',
      { code: 'not_found', message: 'Not found' },
      404,
    );
    await renderSignedInApp('/accruals/removed');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('payments', () => {
  it("shows the server's year total, which covers unloaded pages", async () => {
    mockJson('get', '/payments', {
      items: [payment],
      yearTotals: [{ year: 2020, amountKop: 1428100 }],
    });
    await renderSignedInApp('/payments');

    expect(await screen.findByText('Paid 14,281.00 ₽')).toBeOnTheScreen();
  });

  it('says through which date the board has posted', async () => {
    mockJson(
      'get',
      '/me',
      buildAccount({ association: { ...association, paymentsCutoffDate: '2020-12-31' } }),
    );
    await renderSignedInApp('/payments');

    expect(await screen.findByText(/posted payments through 31 Dec 2020/)).toBeOnTheScreen();
  });

  it('filters by plot', async () => {
    mockJson('get', '/plots', { items: [buildPlot(), buildPlot({ id: 'plot-47', number: '47' })] });
    mockRoute('get', '/payments', ({ url }) =>
      HttpResponse.json({
        items: url.searchParams.get('plotId') === 'plot-47' ? [] : [payment],
        yearTotals: [],
      }),
    );
    await renderSignedInApp('/payments');

    fireEvent.press(await screen.findByRole('tab', { name: 'Plot 47' }));

    expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
  });
});
