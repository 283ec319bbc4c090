import { openSettings } from 'expo-linking';
import { useIsFocused } from 'expo-router';

import { Button, EditorHeader, EmptyState, Screen } from '@/components/ui';
import type { Unavailability } from '@/hooks/camera/useCameraStatus';
import type { ScanSession } from '@/hooks/camera/useScanSession';
import { useAttempt } from '@/hooks/useAttempt';
import { useBackButton } from '@/hooks/useBackButton';
import { countOf } from '@/rules/plural';

const EXPLANATIONS: Record<Unavailability, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message:
      'Flatleaf needs the camera to scan pages, and your photos stay on this device. ' +
      'Allow it in Settings, or import a photo instead.',
  },
  missing: { title: 'No camera found', message: 'Import a photo of a page to scan it.' },
  failed: {
    title: 'The camera stopped',
    message: 'Close any other app that is using it, then try again.',
  },
};

interface CameraUnavailableProps {
  reason: Unavailability;
  session: ScanSession;
  onRetry(): void;
}

export function CameraUnavailable({ reason, session, onRetry }: CameraUnavailableProps) {
  const attempt = useAttempt();
  const { title, message } = EXPLANATIONS[reason];
  const hasPages = session.pageCount > 0;
  useBackButton(session.close, useIsFocused());

  return (
    <Screen>
      <EditorHeader title="Camera" onClose={session.close} />
      <EmptyState
        icon="camera-outline"
        title={title}
        message={hasPages ? `${message} Your pages so far are safe.` : message}
      >
        {reason === 'denied' && (
          <Button label="Open Settings" onPress={() => attempt(openSettings)} />
        )}
        {reason === 'failed' && <Button label="Try again" onPress={onRetry} />}
        <Button
          label="Import photo"
          icon="images-outline"
          variant={reason === 'missing' ? 'primary' : 'outline'}
          onPress={session.importPhotos}
        />
        {hasPages && (
          <Button
            label={`Review ${countOf(session.pageCount, 'page')}`}
            variant="outline"
            onPress={session.openReview}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
