import { EditorHeader, IconButton } from '@/components/ui';
import type { ScanSession } from '@/hooks/camera/useScanSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScansLeftLabel } from '@/hooks/usePlan';
import { countOf } from '@/rules/plural';

interface CameraHeaderProps {
  session: ScanSession;
  onClose(): void;
  /** Null for a camera without one. */
  torch: { isOn: boolean; toggle(): void } | null;
}

function counterOf({ pageCount, pageLimit, isBatch, mayBatch }: ScanSession): string | null {
  if (isBatch && mayBatch) return `${pageCount} of ${pageLimit} pages`;
  return pageCount > 0 ? countOf(pageCount, 'page') : null;
}

export function CameraHeader({ session, onClose, torch }: CameraHeaderProps) {
  const scansLeft = useScansLeftLabel();
  const counter = session.isRetake ? 'Retake page' : counterOf(session);

  useAnnouncement(counter);

  return (
    <EditorHeader title={counter ?? scansLeft ?? 'Camera'} onClose={onClose}>
      {torch && (
        <IconButton
          icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
          label={torch.isOn ? 'Turn torch off' : 'Turn torch on'}
          variant={torch.isOn ? 'primary' : 'surface'}
          onPress={torch.toggle}
        />
      )}
    </EditorHeader>
  );
}
