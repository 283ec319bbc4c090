import { useState } from 'react';

import { EditorHeader, ScrollBody } from '@/components/ui';
import type { Shareable } from '@/export/shareable';
import { goBack } from '@/hooks/navigation';

import { ExportBar } from './ExportBar';
import { ExportView } from './ExportView';
import { FileSummary } from './FileSummary';
import { FindingsBanner } from './FindingsBanner';
import { MaskControls } from './MaskControls';
import { MaskEditor } from './MaskEditor';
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
  const [isDrawing, setDrawing] = useState(false);

  const { request, pages } = options;
  const isReady = !options.rangeProblem && !options.obstacle;
  const showsMasks = isReady && request.masking !== null;

  if (showsMasks && isDrawing) {
    return <MaskEditor options={options} onDone={() => setDrawing(false)} />;
  }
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
        {showsMasks && <FindingsBanner options={options} />}
        {isReady && <ExportView options={options} />}
        {showsMasks && <MaskControls options={options} onDraw={() => setDrawing(true)} />}
      </ScrollBody>
      <ExportBar request={{ documentIds, ...request }} disabled={!isReady} />
    </>
  );
}
