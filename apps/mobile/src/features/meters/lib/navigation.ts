import { router } from 'expo-router';

export function openHistory(meterId: string): void {
  router.navigate({ pathname: '/meters/[id]', params: { id: meterId } });
}

export function openReadingForm(meterId: string): void {
  router.navigate({ pathname: '/meters/[id]/submit', params: { id: meterId } });
}

/** Leaves the form for the history, which is not opened twice if the member came from it. */
export function showSentReading(meterId: string, sentReadingId: string): void {
  router.dismissTo({ pathname: '/meters/[id]', params: { id: meterId, sentReadingId } });
}
