import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';

import { useAccount } from '@/features/account';
import { getRole } from '@/shared/lib/navigation';
import { useSession } from '@/shared/session/session';
import { useTheme } from '@/shared/theme/theme';

import { SessionServices } from './session-services';
import { StackLayout } from './stack-layout';
import { useStartup } from './use-startup';

export function RootLayout(): ReactNode {
  const isReady = useStartup();
  const { colors, scheme } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isReady && <GuardedStack />}
    </>
  );
}

/** The only access check in the app. When a guard closes, the first open group takes over. */
function GuardedStack(): ReactNode {
  const session = useSession();
  const role = getRole(session, useAccount().data);
  return (
    <>
      <StackLayout>
        <Stack.Protected guard={role === 'member'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'applicant'}>
          <Stack.Screen name="(applicant)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'guest'}>
          <Stack.Screen name="(guest)" />
        </Stack.Protected>
        <Stack.Protected guard={role !== 'guest'}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </StackLayout>
      {session && <SessionServices token={session.token} isMember={role === 'member'} />}
    </>
  );
}
