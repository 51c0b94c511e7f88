import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import type { Services } from '../src/shared/lib/services';
import { App } from '../src/shell/app';
import { createFakePushGateway } from './fake-push-gateway';

const DEV_SERVER_PORT = 8080;
const PUSH_INTERVAL_MS = 120_000;

// The API runs on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
const services: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_SERVER_PORT}`,
  pushGateway: createFakePushGateway(PUSH_INTERVAL_MS),
};

registerRootComponent((): ReactNode => <App services={services} />);
