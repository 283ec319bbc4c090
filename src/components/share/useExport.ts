import { useEffect, useRef, useState } from 'react';

import { useIsConcealed } from '@/components/ui/Concealable';
import { exportPdf, type ExportRequest } from '@/export/exportPdf';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';

/** Builds a fresh PDF for each tap, and hands it to the share sheet or the printer. */
export function useExport({ documentIds, pageRange, smaller, masking }: ExportRequest) {
  const { services, db, planStore } = useApp();
  const attempt = useAttempt();
  const concealed = useIsConcealed();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController | null>(null);
  const cancel = () => running.current?.abort();

  // A PDF under way is dropped if an option changes, the vault locks or the screen closes.
  useEffect(() => cancel, [pageRange, smaller, masking, concealed]);

  // In the background iOS would draw its pages black, and no phone could show the share sheet.
  useEffect(() => {
    return services.lifecycle.onPhaseChange((phase) => {
      if (phase === 'background') cancel();
    });
  }, [services]);

  async function exportTo(send: (uri: string) => Promise<void>): Promise<void> {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    await attempt(async () => {
      const uri = await exportPdf(
        { services, db, plan: planStore.getState().plan },
        { documentIds, pageRange, smaller, masking },
        { signal, onProgress: setProgress },
      ).finally(() => {
        running.current = null;
        setProgress(null);
      });
      if (uri !== null && !signal.aborted) await send(uri);
    });
  }

  return {
    /** Null while no PDF is being built. */
    progress,
    share: () => exportTo(services.sharing.sharePdf),
    print: () => exportTo(services.sharing.printPdf),
    cancel,
  };
}
