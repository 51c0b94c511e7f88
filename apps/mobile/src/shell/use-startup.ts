import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { monitorConnectivity } from '@/shared/api/connectivity';
import { httpClient } from '@/shared/api/http-client';
import { restorePreferences } from '@/shared/lib/preferences';
import { useServices } from '@/shared/lib/services';
import { restoreSession } from '@/shared/session/session';

/** Loads what the first screen needs from the phone itself, never from the network. Returns whether it has. */
export function useStartup(): boolean {
  const { apiUrl } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    httpClient.defaults.baseURL = apiUrl;
    monitorConnectivity();
    // The app still works with a system font or default preferences.
    void Promise.allSettled([
      loadFonts({ Onest_400Regular, Onest_600SemiBold, Onest_700Bold }),
      restorePreferences(),
      restoreSession(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [apiUrl]);

  return isReady;
}
