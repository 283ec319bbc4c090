import { Banner, ListRow, ProgressBar, Text } from '@/components/ui';
import type { ShownPage } from '@/db/pages';
import { useApp } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import type { PageStage } from '@/model/page';
import { countOf } from '@/rules/plural';

/** How far the page queue has come with a document, or what it failed at. Nothing once all is done. */
export function ProcessingStatus({
  documentId,
  pages,
}: {
  documentId: string;
  pages: ShownPage[];
}) {
  const { retry } = useApp().processingStore.getState();
  const attempt = useAttempt();
  const countAt = (stage: PageStage) => pages.filter((page) => page.stage === stage).length;

  const waiting = countAt('toRender') + countAt('toRead');
  if (waiting > 0) {
    const finished = pages.length - waiting;
    return (
      <ListRow>
        <Text variant="caption" colour="secondary" inBar>
          Reading the text: {finished} of {countOf(pages.length, 'page')} done
        </Text>
        <ProgressBar label="Reading the text" progress={finished / pages.length} />
      </ListRow>
    );
  }

  const failed = countAt('renderFailed') + countAt('readFailed');
  if (failed === 0) return null;
  return (
    <ListRow>
      <Banner
        icon="alert-circle-outline"
        tone="warning"
        text={`Could not read ${countOf(failed, 'page')}.`}
        action={{ label: 'Retry', onPress: () => attempt(() => retry(documentId)) }}
      />
    </ListRow>
  );
}
