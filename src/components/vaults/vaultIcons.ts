import type { IconName } from '@/components/ui';
import type { Vault } from '@/model/vault';

export const VAULT_ICONS: { name: IconName; label: string }[] = [
  { name: 'folder', label: 'Folder' },
  { name: 'cash', label: 'Money' },
  { name: 'receipt', label: 'Receipt' },
  { name: 'briefcase', label: 'Briefcase' },
  { name: 'id-card', label: 'Identity card' },
  { name: 'reader', label: 'Note' },
  { name: 'home', label: 'House' },
  { name: 'medkit', label: 'First aid kit' },
  { name: 'car', label: 'Car' },
  { name: 'airplane', label: 'Aeroplane' },
  { name: 'school', label: 'School' },
  { name: 'people', label: 'People' },
  { name: 'paw', label: 'Paw' },
  { name: 'restaurant', label: 'Cutlery' },
  { name: 'construct', label: 'Tools' },
  { name: 'shield-checkmark', label: 'Shield' },
  { name: 'heart', label: 'Heart' },
  { name: 'star', label: 'Star' },
];

export const DEFAULT_VAULT_ICON = 'folder';

/** A vault from a newer Flatleaf on another device may have an icon that this one lacks. */
export function iconOf(vault: Vault): IconName {
  return VAULT_ICONS.find(({ name }) => name === vault.icon)?.name ?? DEFAULT_VAULT_ICON;
}
