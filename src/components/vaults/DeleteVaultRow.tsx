import { useState } from 'react';

import { Row } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions, useVaults } from '@/hooks/useLibrary';
import { useMessages } from '@/hooks/useMessages';
import type { Vault } from '@/model/vault';

import { VaultPicker } from './VaultPicker';

/** It always asks where the documents go, since a vault that looks empty may hold hidden ones. */
export function DeleteVaultRow({ vault, onDeleted }: { vault: Vault; onDeleted(): void }) {
  const [asking, setAsking] = useState(false);
  const others = useVaults().filter(({ id }) => id !== vault.id);
  const { removeVault } = useLibraryActions();
  const { confirm } = useMessages();
  const attempt = useAttempt();

  async function deleteInto(heir: Vault): Promise<void> {
    const lockLost = vault.locked && !heir.locked ? ', which has no lock' : '';
    const confirmed = await confirm({
      title: `Delete “${vault.name}”?`,
      message: `Its documents will move to ${heir.name}${lockLost}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed && (await attempt(() => removeVault(vault.id, heir.id)))) onDeleted();
  }

  return (
    <>
      <Row destructive icon="trash-outline" title="Delete vault" onPress={() => setAsking(true)} />
      {asking && (
        <VaultPicker
          title="Where should its documents go?"
          subtitle="Deleting a vault deletes no document."
          vaults={others}
          onPick={deleteInto}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
