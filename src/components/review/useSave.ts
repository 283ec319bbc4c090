import { useState } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import type { Draft } from '@/model/draft';

export interface Saving {
  /** As it was when Save was tapped. */
  draft: Draft;
  isStored: boolean;
}

/** `saving` is null until Save is tapped, and again if it fails, which leaves the draft as it was. */
export function useSave() {
  const { scanStore, processingStore, messageStore } = useApp();
  const attempt = useAttempt();
  const [saving, setSaving] = useState<Saving | null>(null);

  async function save(draft: Draft): Promise<void> {
    setSaving({ draft, isStored: false });
    // It is too late now to undo a delete.
    messageStore.getState().dismissNotice();
    // Full-size work would come between Save's own steps, and keep the user from going on.
    const releaseQueue = processingStore.getState().hold();
    const isStored = await attempt(scanStore.getState().save);
    releaseQueue();
    setSaving(isStored ? { draft, isStored } : null);
  }

  return { saving, save };
}
