import { router } from 'expo-router';

export function openJoinForm(associationId: string): void {
  router.navigate({ pathname: '/apply', params: { associationId } });
}
