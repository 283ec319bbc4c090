import { useState } from 'react';
import { useStore } from 'zustand';

import { CardList } from '@/components/library/CardList';
import { DocumentDialog, type DialogRequest } from '@/components/library/DocumentDialog';
import { LibraryHeader } from '@/components/library/LibraryHeader';
import { SelectionHeader } from '@/components/library/SelectionHeader';
import { useSelection } from '@/components/library/useSelection';
import { VaultChips } from '@/components/library/VaultChips';
import { LockedState } from '@/components/locks/LockedState';
import { Loaded, Screen } from '@/components/ui';
import { readShelf } from '@/db/cards';
import { useApp } from '@/hooks/useApp';
import { useGrowingLimit } from '@/hooks/useGrowingLimit';
import { useVisibility, useVisibleQuery } from '@/hooks/useVisibility';

export default function LibraryScreen() {
  const { openVaultId: vaultId, order } = useStore(useApp().libraryStore);
  const { readableVaultIds } = useVisibility();
  const [dialog, setDialog] = useState<DialogRequest | null>(null);

  const { limit, loadMoreAfter } = useGrowingLimit(`${vaultId} ${order}`);
  const request = { vaultId, order, limit };
  const shelf = useVisibleQuery(['shelf', request], (reader, visibility) =>
    readShelf(reader, visibility, request),
  );
  const selection = useSelection(shelf.data?.cards ?? []);

  return (
    <Screen clear={[]}>
      {selection.isActive ? (
        <SelectionHeader selection={selection} onDialog={setDialog} />
      ) : (
        <>
          <LibraryHeader isEmpty={shelf.data?.cards.length === 0} onSelect={selection.begin} />
          <VaultChips openVaultId={vaultId} />
        </>
      )}
      {vaultId !== null && !readableVaultIds.includes(vaultId) ? (
        <LockedState vaultId={vaultId} />
      ) : (
        <Loaded query={shelf}>
          {(loaded) => (
            <CardList
              shelf={loaded}
              selection={selection}
              onMenu={(card) => setDialog({ kind: 'menu', cards: [card] })}
              onEndReached={() => loadMoreAfter(loaded.cards.length)}
            />
          )}
        </Loaded>
      )}
      {dialog && <DocumentDialog request={dialog} onChange={setDialog} />}
    </Screen>
  );
}
