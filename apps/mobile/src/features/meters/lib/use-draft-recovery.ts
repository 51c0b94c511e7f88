import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { recoverPendingPhoto } from '@/features/files';

import { discardDraft, loadDrafts, receiveDraftPhoto, useDrafts } from './drafts';
import { openReadingForm } from './navigation';
import { metersQuery } from './queries';

/** Completes what an interruption left of the drafts. Mount it once for a member; it sends nothing. */
export function useDraftRecovery(): void {
  const meters = useQuery(metersQuery).data;
  const drafts = useDrafts()?.drafts;

  useEffect(() => void resumePhotoPick(), []);

  // A request whose response was lost shows up as the meter's latest reading.
  useEffect(() => {
    for (const { id, latestReading } of meters ?? []) {
      if (latestReading && latestReading.id === drafts?.[id]?.attempt?.id) void discardDraft(id);
    }
  }, [meters, drafts]);
}

/** Android may destroy the app's activity while the camera is open, and delivers the photo on restart. */
async function resumePhotoPick(): Promise<void> {
  const [meterId] =
    Object.entries(await loadDrafts()).find(([, draft]) => draft.isAwaitingPhoto) ?? [];
  if (!meterId) return;
  // An unreadable photo can be taken again; the typed value is still in the draft.
  const file = await recoverPendingPhoto().catch(() => undefined);
  await receiveDraftPhoto(meterId, file);
  if (file) openReadingForm(meterId);
}
