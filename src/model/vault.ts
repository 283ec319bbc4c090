import { z } from 'zod';

export const MAX_VAULT_NAME_LENGTH = 40;

export const vaultSchema = z.object({
  id: z.uuid(),
  name: z.string().max(MAX_VAULT_NAME_LENGTH),
  icon: z.string(),
  preset: z.boolean(),
  /** Whether the vault has a lock, not whether it is open right now. */
  locked: z.boolean(),
  sortOrder: z.int(),
});
export type Vault = z.infer<typeof vaultSchema>;

/** Fixed, so that the presets are the same vaults on every device. */
export const PRESET_VAULT_IDS = {
  invoices: '00000000-0000-4000-8000-000000000001',
  receipts: '00000000-0000-4000-8000-000000000002',
  contracts: '00000000-0000-4000-8000-000000000003',
  ids: '00000000-0000-4000-8000-000000000004',
  notes: '00000000-0000-4000-8000-000000000005',
};

export const PRESET_VAULTS: Vault[] = [
  { id: PRESET_VAULT_IDS.invoices, name: 'Invoices', icon: 'cash' },
  { id: PRESET_VAULT_IDS.receipts, name: 'Receipts', icon: 'receipt' },
  { id: PRESET_VAULT_IDS.contracts, name: 'Contracts', icon: 'briefcase' },
  { id: PRESET_VAULT_IDS.ids, name: 'IDs', icon: 'id-card' },
  { id: PRESET_VAULT_IDS.notes, name: 'Notes', icon: 'reader' },
].map((vault, sortOrder) => ({ ...vault, preset: true, locked: false, sortOrder }));
