import { onGpu } from '@/async/onGpu';
import { advancePage } from '@/db/processing/pageStages';
import { renderPage } from '@/imaging/renderPage';
import type { Page } from '@/model/page';
import { documentFilePath } from '@/model/paths';

import type { QueueContext } from './QueueContext';
import { evenlyLitPath } from './scratch';
import { storeFiles } from './storeFiles';

/** Renders a page from its kept photo, and lists the files and changes that would store it. */
export async function renderFromOriginal({ services }: QueueContext, page: Page) {
  const photo = await services.files.read(page.originalImagePath);
  const { image, thumbnail, evenlyLit } = await onGpu(services.lifecycle, () =>
    renderPage(services, photo, page),
  );
  const processedImagePath = documentFilePath(page.documentId, services.newId(), image.format);
  const thumbnailPath = documentFilePath(page.documentId, services.newId(), thumbnail.format);

  return {
    evenlyLit,
    changes: { processedImagePath, thumbnailPath, width: image.width, height: image.height },
    added: [
      { path: processedImagePath, bytes: image.bytes },
      { path: thumbnailPath, bytes: thumbnail.bytes },
    ],
    replaced: [page.processedImagePath, page.thumbnailPath].filter((path) => path !== null),
  };
}

/** Takes a page from `toRender` to `toRead`. */
export async function renderStep(context: QueueContext, page: Page): Promise<void> {
  const { files, cache, clock } = context.services;
  const rendered = await renderFromOriginal(context, page);
  await cache.write(evenlyLitPath(rendered.changes.processedImagePath), rendered.evenlyLit.bytes);

  // Words that were read from an earlier crop would now lie in the wrong places.
  const changes: Partial<Page> = {
    ...rendered.changes,
    stage: 'toRead',
    ocrText: '',
    ocrBlocks: [],
  };
  await storeFiles(files, rendered, () =>
    context.db.write((transaction) => advancePage(transaction, page, changes, clock.now())),
  );
}
