import { buildAccrual } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { MockSocket } from '@test/mock-socket';
import { renderSignedInApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { Row } from '@/shared/components/ui/row';

jest.mock('@/shared/components/ui/row', () => ({
  Row: jest.fn(jest.requireActual('@/shared/components/ui/row').Row),
}));

const accruals = Array.from({ length: 300 }, (_, index) =>
  buildAccrual({ id: `accrual-${index}`, item: `Fee ${index}` }),
);

async function openList(filter: string) {
  mockJson('get', '/accruals', { items: accruals });
  await renderSignedInApp(`/accruals?plotId=plot-12&filter=${filter}`);
  await screen.findByText('Fee 0');
}

it('draws only the rows near the screen out of 300', async () => {
  await openList('all');

  expect(screen.getAllByText(/^Fee /).length).toBeLessThan(50);
});

it.each(['all', 'unpaid'])(
  'renders only the new row for a live accrual in the %s list',
  async (filter) => {
    await openList(filter);
    mockJson('get', '/accruals', {
      items: [buildAccrual({ id: 'new', item: 'New fee' }), ...accruals],
    });
    jest.mocked(Row).mockClear();

    MockSocket.getLatest().emit({ type: 'accrual.created', id: 'new' });

    await screen.findByText('New fee');
    expect(jest.mocked(Row).mock.calls.map(([{ title }]) => title)).toEqual(['New fee']);
  },
);
