import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import { buildAccount, buildAccrual, buildPlot } from './fixtures';

export const API_URL = 'http://api.test';

type Method = 'get' | 'post' | 'patch' | 'delete';

const emptyList = { items: [] };
const defaultBodies: Record<string, JsonBodyType> = {
  '/me': buildAccount(),
  '/plots': { items: [buildPlot()] },
  '/accruals': { items: [buildAccrual()] },
  '/accruals/:id/breakdown': {
    accrual: buildAccrual(),
    penalties: [],
    allocations: [],
    outstandingKop: 245000,
  },
  '/payments': { items: [], yearTotals: [] },
  '/applications': emptyList,
  '/meters': emptyList,
  '/readings': emptyList,
  '/votes': emptyList,
  '/news': emptyList,
  '/threads': { items: [], unreadCount: 0 },
  '/messages': emptyList,
};

/** By default it serves a member who owes 2,450.00 on plot 12 and has nothing else. */
export const mockServer = setupServer(
  ...Object.entries(defaultBodies).map(([path, body]) =>
    http.get(API_URL + path, () => HttpResponse.json(body)),
  ),
  http.patch(`${API_URL}/me`, () => HttpResponse.json(buildAccount())),
);

export type ReceivedRequest = { url: URL; headers: Headers; body: any };

/** Answers a route with `respond`, and returns the list that collects its requests. */
export function mockRoute(
  method: Method,
  path: string,
  respond: (request: ReceivedRequest) => Response | Promise<Response>,
) {
  const requests: ReceivedRequest[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      const isJson = request.headers.get('Content-Type')?.includes('json');
      const received = {
        url: new URL(request.url),
        headers: request.headers,
        body: isJson ? await request.json() : undefined,
      };
      requests.push(received);
      return respond(received);
    }),
  );
  return requests;
}

export function mockJson(method: Method, path: string, body: JsonBodyType, status = 200) {
  return mockRoute(method, path, () => HttpResponse.json(body, { status }));
}

export function mockNetworkError(method: Method, path: string) {
  return mockRoute(method, path, () => HttpResponse.error());
}
