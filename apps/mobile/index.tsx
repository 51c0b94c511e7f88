import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from './src/shell/app';
import { emptyPushGateway } from './src/shared/lib/push-gateway';
import type { Services } from './src/shared/lib/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
}
const services: Services = { apiUrl, pushGateway: emptyPushGateway };

registerRootComponent((): ReactNode => <App services={services} />);
