import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';

import { ChoiceRow, Dialog, DialogButtons, ErrorText, Row, Text } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useMessages } from '@/hooks/useMessages';
import { errorMessage } from '@/rules/errorMessage';
import { deleteAllData } from '@/store/deleteAllData';

function DeleteAllDialog({ hasCloudCopy, onClose }: { hasCloudCopy: boolean; onClose(): void }) {
  const app = useApp();
  const { notify } = useMessages();
  const [cloudToo, setCloudToo] = useState(false);

  const deletion = useMutation({
    mutationFn: () => deleteAllData(app, { cloudToo }),
    onSuccess() {
      void Image.clearMemoryCache();
      onClose();
      notify('All data was deleted.');
    },
  });

  // Once it has begun it cannot be called off, and closing would make it seem so.
  function cancel(): void {
    if (!deletion.isPending) onClose();
  }

  return (
    <Dialog title="Delete all data?" onClose={cancel}>
      <Text colour="secondary">
        Every scan, signature, vault, tag and setting on this device will be erased. This cannot be
        undone.
      </Text>
      {hasCloudCopy && (
        <ChoiceRow
          multiple
          title="Delete the cloud’s copy too"
          subtitle="Your other devices keep their scans, and upload them again while their sync is on."
          chosen={cloudToo}
          onPress={() => setCloudToo(!cloudToo)}
        />
      )}
      <ErrorText text={deletion.error && errorMessage(deletion.error)} />
      <DialogButtons
        onCancel={cancel}
        confirm={{
          label: 'Delete all',
          variant: 'danger',
          onPress: deletion.mutate,
          busy: deletion.isPending,
        }}
      />
    </Dialog>
  );
}

export function DeleteAllRow() {
  const { syncStatusStore } = useApp();
  const attempt = useAttempt();
  const [asking, setAsking] = useState<{ hasCloudCopy: boolean } | null>(null);

  async function ask(): Promise<void> {
    setAsking({ hasCloudCopy: await syncStatusStore.getState().hasCloudCopy() });
  }

  return (
    <>
      <Row destructive icon="trash-outline" title="Delete all data" onPress={() => attempt(ask)} />
      {asking && <DeleteAllDialog {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}
