import { Button, EmptyState } from '@/components/ui';
import { useStartScan } from '@/hooks/useStartScan';

interface EmptyLibraryProps {
  isVault: boolean;
  hasOlderDocuments: boolean;
}

export function EmptyLibrary({ isVault, hasOlderDocuments }: EmptyLibraryProps) {
  const startScan = useStartScan();
  const title = isVault ? 'Nothing in this vault' : 'No scans yet';
  const message = isVault
    ? 'Scans go here while it is open. You can also move documents into it.'
    : 'Point the camera at paper and get a searchable PDF that stays on this device.';

  return (
    <EmptyState
      icon="document-text-outline"
      title={hasOlderDocuments ? 'No recent scans' : title}
      message={message}
    >
      <Button label="Scan a document" icon="scan" onPress={startScan} />
    </EmptyState>
  );
}
