import '../global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/shared/lib/services';

import { AppProviders } from './app-providers';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../app')} />
    </AppProviders>
  );
}
