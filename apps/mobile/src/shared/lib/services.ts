import { createContext, use } from 'react';

import type { PushGateway } from './push-gateway';

/** What an entry point hands to the app. */
export type Services = {
  apiUrl: string;
  pushGateway: PushGateway;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders.');
  return services;
}
