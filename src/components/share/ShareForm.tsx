import { useState } from 'react';

import { EditorHeader, ScrollBody } from '@/components/ui';
import type { Shareable, SharedPage } from '@/export/shareable';
import { goBack } from '@/hooks/navigation';

import { ExportBar } from './ExportBar';
import { FileSummary } from './FileSummary';
import { MaskEditor } from './MaskEditor';
import { MaskPreview } from './MaskPreview';
import { OptionRows } from './OptionRows';
import { ReadinessBanner } from './ReadinessBanner';
import { useShareOptions } from './useShareOptions';

export function ShareHeader() {
  return <EditorHeader title="Share" onClose={goBack} />;
}

export function ShareForm({
  documentIds,
  shareable,
}: {
  documentIds: string[];
  shareable: Shareable;
}) {
  const options = useShareOptions(shareable);
  const [shownPageId, setShownPageId] = useState<string | null>(null);
  const [isDrawing, setDrawing] = useState(false);

  const { request, pages } = options;
  const isReady = !options.rangeProblem && !options.obstacle;
  const showsMasks = isReady && request.masking !== null;
  const shown = {
    options,
    page: pages.find(({ id }) => id === shownPageId) ?? pages[0],
    onTurn: ({ id }: SharedPage) => setShownPageId(id),
  };

  if (showsMasks && isDrawing) return <MaskEditor {...shown} onDone={() => setDrawing(false)} />;
  return (
    <>
      <ShareHeader />
      <ScrollBody>
        <FileSummary
          title={options.title}
          pages={options.rangeProblem ? shareable.pages : pages}
          smaller={request.smaller}
        />
        <ReadinessBanner options={options} />
        <OptionRows options={options} pageCount={shareable.pages.length} />
        {showsMasks && <MaskPreview {...shown} onDraw={() => setDrawing(true)} />}
      </ScrollBody>
      <ExportBar request={{ documentIds, ...request }} disabled={!isReady} />
    </>
  );
}
