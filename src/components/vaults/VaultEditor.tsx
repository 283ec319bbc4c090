import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { EditorHeader, Field, Screen, ScrollBody, Text } from '@/components/ui';
import { goBack } from '@/hooks/navigation';
import { useAttempt } from '@/hooks/useAttempt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLibraryActions } from '@/hooks/useLibrary';
import type { VaultForm } from '@/library/vaults';
import type { Vault } from '@/model/vault';
import { NameError } from '@/rules/names';

import { DeleteVaultRow } from './DeleteVaultRow';
import { IconPicker } from './IconPicker';
import { LockRow } from './LockRow';
import { DEFAULT_VAULT_ICON } from './vaultIcons';

const BLANK_FORM: VaultForm = { name: '', icon: DEFAULT_VAULT_ICON, locked: false };

/** Without a vault, it makes a new one. */
export function VaultEditor({ vault }: { vault?: Vault }) {
  // Only what the user touched is saved, so a lock that arrives by sync meanwhile is not undone.
  const [changes, setChanges] = useState<Partial<VaultForm>>({});
  const { createVault, changeVault } = useLibraryActions();
  const attempt = useAttempt();
  const form = { ...(vault ?? BLANK_FORM), ...changes };
  const leave = useDiscardGuard(Object.keys(changes).length > 0, {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
  });

  const saving = useMutation({
    mutationFn: async () => (vault ? changeVault(vault.id, changes) : createVault(form)),
    onSuccess: leave,
  });

  async function save(): Promise<void> {
    try {
      await saving.mutateAsync();
    } catch (error) {
      // What is wrong with the name shows under its field instead.
      if (!(error instanceof NameError)) throw error;
    }
  }

  return (
    <Screen>
      <EditorHeader
        title={vault ? 'Edit vault' : 'New vault'}
        onClose={goBack}
        action={{ label: 'Save', onPress: () => attempt(save), busy: saving.isPending }}
      />
      <ScrollBody>
        <Field
          label="Name"
          value={form.name}
          onChangeText={(name) => setChanges({ ...changes, name })}
          error={saving.error instanceof NameError ? saving.error.message : null}
          autoFocus={!vault}
          returnKeyType="done"
        />
        <IconPicker value={form.icon} onChange={(icon) => setChanges({ ...changes, icon })} />
        <LockRow
          value={form.locked}
          hasLock={vault?.locked ?? false}
          onChange={(locked) => setChanges({ ...changes, locked })}
        />
        {vault?.preset && (
          <Text variant="supporting" colour="muted">
            New scans can file themselves here, so this vault cannot be deleted.
          </Text>
        )}
        {vault?.preset === false && <DeleteVaultRow vault={vault} onDeleted={leave} />}
      </ScrollBody>
    </Screen>
  );
}
