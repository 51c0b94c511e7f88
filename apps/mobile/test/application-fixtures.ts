import type { Application } from '@kalitka/api-types';

import { association } from './fixtures';

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: 'application-1',
    kind: 'join',
    association,
    fullName: 'Pavel Orlov',
    plotNumbers: '31, 32',
    phone: '+79001234567',
    status: 'pending',
    createdAt: '2020-05-01T09:00:00Z',
    ...overrides,
  };
}
