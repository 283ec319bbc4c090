import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { ActionTile } from '@/components/ui';
import { listSignatures } from '@/db/signatures';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useOnFocus } from '@/hooks/useOnFocus';
import type { Signature } from '@/model/annotation';

import { SignatureSheet } from './SignatureSheet';
import { useSignatures } from './useSignatures';

/** Offers the saved signatures, or the pad if there are none. One drawn there counts as chosen. */
export function SignatureTile({ onChoose }: { onChoose(signature: Signature): void }) {
  const { db } = useApp();
  const attempt = useAttempt();
  const { data: signatures = [], isPending } = useSignatures();
  const [isOpen, setOpen] = useState(false);
  const idsBeforePad = useRef<string[] | null>(null);

  function openPad(): void {
    setOpen(false);
    idsBeforePad.current = signatures.map(({ id }) => id);
    router.navigate('/signature');
  }

  function choose(signature: Signature): void {
    setOpen(false);
    onChoose(signature);
  }

  async function chooseNewlyDrawn(): Promise<void> {
    const knownIds = idsBeforePad.current;
    idsBeforePad.current = null;
    if (!knownIds) return;
    const drawn = (await listSignatures(db)).findLast(({ id }) => !knownIds.includes(id));
    if (drawn) onChoose(drawn);
  }

  useOnFocus(() => attempt(chooseNewlyDrawn));

  return (
    <>
      <ActionTile
        icon="create-outline"
        label="Sign"
        disabled={isPending}
        onPress={signatures.length === 0 ? openPad : () => setOpen(true)}
      />
      {isOpen && (
        <SignatureSheet
          signatures={signatures}
          onChoose={choose}
          onNew={openPad}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
