import { router } from 'expo-router';

export function openThread(id: string): void {
  router.navigate({ pathname: '/threads/[id]', params: { id } });
}
