import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TagPicker } from '@/components/tags/TagPicker';
import { Concealable, PromptDialog } from '@/components/ui';
import { VaultPicker } from '@/components/vaults/VaultPicker';
import type { Card } from '@/db/cards';
import { useAttempt } from '@/hooks/useAttempt';
import { useLibraryActions, useVaults } from '@/hooks/useLibrary';
import { useMessages } from '@/hooks/useMessages';
import { usePlaceOf } from '@/hooks/useVisibility';
import type { Vault } from '@/model/vault';
import { countOf } from '@/rules/plural';

import { DocumentMenu } from './DocumentMenu';

export interface DialogRequest {
  /** The menu and Rename take one card, the others any number. */
  kind: 'menu' | 'rename' | 'move' | 'tags';
  cards: Card[];
  onMoved?(): void;
  /** Called just before the menu deletes its document. */
  onDelete?(): void;
}

interface DocumentDialogProps {
  request: DialogRequest;
  /** Asks for another dialog, or with null for none. */
  onChange(request: DialogRequest | null): void;
}

function RequestedDialog({ request, onChange }: DocumentDialogProps) {
  const { kind, cards, onMoved, onDelete } = request;
  const { moveDocuments, renameDocument } = useLibraryActions();
  const vaults = useVaults();
  const { notify } = useMessages();
  const attempt = useAttempt();

  const [first] = cards;
  const ids = cards.map((card) => card.id);
  const subject = cards.length === 1 ? first.title : countOf(cards.length, 'document');
  const close = () => onChange(null);

  async function moveTo(vault: Vault): Promise<void> {
    await moveDocuments(ids, vault.id);
    notify(`Moved to ${vault.name}.`);
    onMoved?.();
  }

  switch (kind) {
    case 'menu':
      return (
        <DocumentMenu
          card={first}
          onChoose={(next) => onChange({ kind: next, cards })}
          onDelete={onDelete}
          onClose={close}
        />
      );
    case 'rename':
      return (
        <PromptDialog
          title="Rename document"
          label="Name"
          initialValue={first.title}
          onSubmit={(title) => renameDocument(first.id, title)}
          onClose={close}
        />
      );
    case 'move':
      return (
        <VaultPicker
          title="Move to vault"
          subtitle={subject}
          vaults={vaults.filter((vault) => cards.some((card) => card.vaultId !== vault.id))}
          onPick={(vault) => attempt(() => moveTo(vault))}
          onClose={close}
        />
      );
    case 'tags':
      return <TagPicker documentIds={ids} subtitle={subject} onClose={close} />;
  }
}

/**
 * The sheets and dialogs that Library and Document share. One waits out of sight, with what was
 * typed into it, while its vault is locked or another screen such as the Paywall is in front.
 */
export function DocumentDialog({ request, onChange }: DocumentDialogProps) {
  const placeOf = usePlaceOf();
  const isLocked = request.cards.some((card) => placeOf(card) === 'locked');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.outOfFlow}>
      <Concealable concealed={isLocked || !isFocused}>
        <RequestedDialog request={request} onChange={onChange} />
      </Concealable>
    </View>
  );
}

const styles = StyleSheet.create({ outOfFlow: { position: 'absolute', width: 0, height: 0 } });
