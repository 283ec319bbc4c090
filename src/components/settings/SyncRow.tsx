import { useStore } from 'zustand';

import { Banner, SwitchRow, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { usePlan } from '@/hooks/usePlan';
import { useSetting } from '@/hooks/useSetting';
import type { SyncProblem } from '@/services/SyncStore';
import type { SyncStatusState } from '@/store/syncStatusStore';

const STATUS_TEXTS: Record<SyncStatusState['status'] | 'off' | 'paused', string> = {
  off: 'Off',
  paused: 'Paused until Pro is back',
  uploading: 'Uploading…',
  synced: 'Synced',
  unavailable: 'Cloud unavailable',
  phoneFull: 'This device is out of space',
};

const PROBLEM_TEXTS: Record<SyncProblem, string> = {
  waiting: 'Some changes are still on their way from the cloud.',
  busy: 'A document whose pages are being finished or edited will sync afterwards.',
  damaged: 'A damaged copy in the cloud was skipped. Nothing here was replaced.',
  tooNew: 'Some changes come from a newer Flatleaf. Update the app to get them.',
  missingImage: 'A document with a missing image was not uploaded. Retake or delete that page.',
};

export function SyncRow() {
  const { syncStatusStore, services } = useApp();
  const { status, problems, setEnabled } = useStore(syncStatusStore);
  const [enabled] = useSetting('syncEnabled');
  const allowed = usePlan().sync;
  const attempt = useAttempt();
  const cloud = services.syncStore.name;

  const whileEnabled = allowed ? status : 'paused';
  const shown = enabled ? whileEnabled : 'off';
  const isPartial = shown === 'synced' && problems.length > 0;
  // Switching on again also asks for access, which the user may have withdrawn.
  const retry = () => attempt(() => setEnabled(true));

  return (
    <>
      <SwitchRow
        icon="cloud-outline"
        title="Sync"
        subtitle={isPartial ? 'Partly synced' : STATUS_TEXTS[shown]}
        needsPro={!allowed}
        value={enabled}
        onChange={(value) => attempt(() => setEnabled(value))}
      />
      {shown === 'unavailable' && (
        <Banner
          icon="cloud-offline-outline"
          tone="warning"
          text={`Check that you are online, signed in to ${cloud} and have space there.`}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {isPartial &&
        problems.map((problem) => (
          <Banner
            key={problem}
            icon="alert-circle-outline"
            tone="warning"
            text={PROBLEM_TEXTS[problem]}
          />
        ))}
      <Text variant="supporting" colour="muted">
        Sync copies your scans to your own {cloud}, with their PDFs in a Flatleaf folder for your
        computer.
      </Text>
    </>
  );
}
