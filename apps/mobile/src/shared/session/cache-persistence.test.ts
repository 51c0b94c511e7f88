import { serializeCache } from './cache-persistence';

function saveQueries(...entries: [string[], unknown][]) {
  const queries = entries.map(([queryKey, data]) => ({
    queryKey,
    state: { data, dataUpdatedAt: 1 },
  }));
  return JSON.parse(
    serializeCache({ timestamp: 1, buster: '', clientState: { mutations: [], queries } }),
  ).clientState.queries;
}

it('saves only the first page of a list', () => {
  const [query] = saveQueries([
    ['news'],
    { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
  ]);

  expect(query.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('drops detailed queries before general ones when the cache is full', () => {
  const largeText = 'я'.repeat(500_000);

  const queries = saveQueries(
    [['threads', 'messages', 'thread-1'], largeText],
    [['plots'], largeText],
  );

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['plots']]);
});
