import { Banner } from '@/components/ui';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';

import type { ShareOptions } from './useShareOptions';

/** Says what holds the export up, or what it would lack. */
export function ReadinessBanner({ options: { obstacle, pages } }: { options: ShareOptions }) {
  const { retry } = useApp().processingStore.getState();
  const attempt = useAttempt();

  if (obstacle) {
    const { message, retryDocumentId: id } = obstacle;
    const action = id ? { label: 'Retry', onPress: () => attempt(() => retry(id)) } : undefined;
    return <Banner icon="alert-circle-outline" tone="warning" text={message} action={action} />;
  }
  if (pages.some(({ stage }) => stage === 'toRead')) {
    const text = 'The text is still being read. Wait a moment for a PDF that can be searched.';
    return <Banner icon="hourglass-outline" text={text} />;
  }
  return null;
}
