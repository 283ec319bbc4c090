import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DocumentGate } from '@/components/locks/DocumentGate';
import { Dialog, ProgressBar } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { isEdit } from '@/model/draft';

function ImportProgress() {
  const importing = useStore(useApp().scanStore, (state) => state.importing);
  const isFocused = useIsFocused();
  if (!importing || !isFocused) return null;

  const { added, total } = importing;
  const which = total > 1 ? ` ${Math.min(added + 1, total)} of ${total}` : '';
  return (
    <Dialog title={`Importing photo${which}`} onClose={() => {}}>
      <ProgressBar label="Import" progress={added / total} />
    </Dialog>
  );
}

interface DraftGateProps {
  /** A saved document that is about to become the draft. */
  openingId?: string;
  children: ReactNode;
}

/** Wraps every screen that shows the draft. In Edit pages, the draft is as private as its document. */
export function DraftGate({ openingId, children }: DraftGateProps) {
  const editedId = useStore(useApp().scanStore, ({ draft }) =>
    draft && isEdit(draft) ? draft.documentId : undefined,
  );
  const documentId = openingId ?? editedId;

  return (
    <DocumentGate documentIds={documentId ? [documentId] : []}>
      {children}
      <ImportProgress />
    </DocumentGate>
  );
}
