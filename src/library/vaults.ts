import { editDocument } from '@/db/documents';
import { deleteVault, listDocumentIdsInVault, listVaults, putVault } from '@/db/vaults';
import { UserError } from '@/model/UserError';
import type { Vault } from '@/model/vault';
import { checkedUniqueName } from '@/rules/names';
import { allowsAnotherVault, ProRequiredError } from '@/rules/plans';
import type { Biometrics } from '@/services/Biometrics';

import type { Library } from './Library';

/** What the user chooses about a vault. */
export type VaultForm = Pick<Vault, 'name' | 'icon' | 'locked'>;

const LOCK_OBSTACLES = {
  enrolled: null,
  notEnrolled: 'Set up face or fingerprint unlock in this device’s settings first.',
  noHardware: 'This device has no face or fingerprint unlock that Flatleaf can use.',
};

/** Why this device cannot put a lock on a vault, or null if it can. */
export async function lockObstacle(biometrics: Biometrics): Promise<string | null> {
  return LOCK_OBSTACLES[await biometrics.availability()];
}

async function requireLockAllowed({ plan, services }: Library): Promise<void> {
  if (!plan().vaultLock) throw new ProRequiredError('vaultLock');
  const obstacle = await lockObstacle(services.biometrics);
  if (obstacle) throw new UserError(obstacle);
}

function vaultWithId(vaults: Vault[], id: string): Vault {
  const vault = vaults.find((candidate) => candidate.id === id);
  if (!vault) throw new UserError('This vault has been deleted.');
  return vault;
}

export async function createVault(library: Library, form: VaultForm): Promise<Vault> {
  if (form.locked) await requireLockAllowed(library);

  return library.db.write(async (transaction) => {
    const vaults = await listVaults(transaction);
    if (!allowsAnotherVault(library.plan(), vaults)) throw new ProRequiredError('ownVaults');

    const id = library.services.newId();
    const name = checkedUniqueName('vault', { id, name: form.name }, vaults);
    const sortOrder = Math.max(...vaults.map((other) => other.sortOrder)) + 1;
    const vault = { ...form, id, name, preset: false, sortOrder };
    await putVault(transaction, vault);
    return vault;
  });
}

export async function changeVault(
  library: Library,
  id: string,
  changes: Partial<VaultForm>,
): Promise<void> {
  const vaults = await listVaults(library.db);
  const stored = vaultWithId(vaults, id);
  const changed = { ...stored, ...changes };
  const name = checkedUniqueName('vault', changed, vaults);

  if (changed.locked && !stored.locked) await requireLockAllowed(library);
  if (stored.locked && !changed.locked) {
    await library.requireOwner(`Remove the lock from ${stored.name}`);
  }
  await library.db.write((transaction) => putVault(transaction, { ...changed, name }));
}

/** Its documents go to `heirId`, those in the trash or past the plan's history too. */
export async function removeVault(library: Library, id: string, heirId: string): Promise<void> {
  const vault = vaultWithId(await listVaults(library.db), id);
  if (vault.preset) throw new UserError('This vault can be renamed, but not deleted.');
  if (vault.locked) await library.requireOwner(`Delete ${vault.name}`);

  await library.db.write(async (transaction) => {
    const now = library.services.clock.now();
    for (const documentId of await listDocumentIdsInVault(transaction, id)) {
      await editDocument(transaction, documentId, now, { vaultId: heirId, filedBy: 'user' });
    }
    await deleteVault(transaction, id);
  });
}
