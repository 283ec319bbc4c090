import { Icon, Row, Sheet } from '@/components/ui';
import type { Vault } from '@/model/vault';

import { iconOf } from './vaultIcons';

interface VaultPickerProps {
  title: string;
  subtitle: string;
  vaults: Vault[];
  onPick(vault: Vault): void;
  onClose(): void;
}

/** A sheet of vaults that closes on a choice. */
export function VaultPicker({ title, subtitle, vaults, onPick, onClose }: VaultPickerProps) {
  function pick(vault: Vault): void {
    onClose();
    onPick(vault);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {vaults.map((vault) => (
        <Row
          key={vault.id}
          plain
          icon={iconOf(vault)}
          title={vault.name}
          subtitle={vault.locked ? 'Has a lock' : undefined}
          accessory={vault.locked && <Icon name="lock-closed" size={18} colour="muted" />}
          onPress={() => pick(vault)}
        />
      ))}
    </Sheet>
  );
}
