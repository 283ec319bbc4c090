import { onGpu } from '@/async/onGpu';
import { listAnnotations } from '@/db/annotations';
import type { Reader } from '@/db/Database';
import { getDocument } from '@/db/documents';
import { advancePage } from '@/db/processing/pageStages';
import { noteTurned, wasTurned } from '@/db/processing/turnedPages';
import { fileByWords } from '@/library/fileByWords';
import type { OcrBlock, Page } from '@/model/page';
import { joinWords } from '@/rules/text/textLines';
import { discardFiles } from '@/services/Files';

import type { QueueContext } from './QueueContext';
import { readText, wordsAsThePageLies, type PageText } from './reading/readText';
import { renderFromOriginal } from './renderStep';
import { evenlyLitPath } from './scratch';
import { storeFiles } from './storeFiles';

/** A rotation that the user chose stands, and marks would no longer lie where they were drawn. */
async function mayTurn(reader: Reader, page: Page): Promise<boolean> {
  const isUsersChoice = page.rotation !== 0 || (await wasTurned(reader, page.id));
  return !isUsersChoice && (await listAnnotations(reader, page.id)).length === 0;
}

/** Stores a page's words, along with its turned image if it has one. Says whether it did. */
async function storeWords(
  { db, services, onFiled }: QueueContext,
  page: Page,
  ocrBlocks: OcrBlock[],
  turned?: Partial<Page>,
): Promise<boolean> {
  const now = services.clock.now();
  const ocrText = joinWords(ocrBlocks);
  const changes: Partial<Page> = { ...turned, stage: 'done', ocrText, ocrBlocks };

  const stored = await db.write(async (transaction) => {
    if (turned && !(await mayTurn(transaction, page))) return null;
    if (!(await advancePage(transaction, page, changes, now))) return null;
    if (turned) await noteTurned(transaction, page.id);
    const document = await getDocument(transaction, page.documentId);
    const isFirst = document?.pageIds[0] === page.id;
    return {
      vault: isFirst ? await fileByWords(transaction, page.documentId, ocrText, now) : null,
    };
  });
  if (stored?.vault) onFiled(stored.vault);
  return stored !== null;
}

async function storeUpright(context: QueueContext, page: Page, { words, turn }: PageText) {
  const rendered = await renderFromOriginal(context, { ...page, rotation: turn });
  await storeFiles(context.services.files, rendered, () =>
    storeWords(context, page, words, { ...rendered.changes, rotation: turn }),
  );
}

/** Takes a page from `toRead` to `done`. */
export async function readStep(context: QueueContext, page: Page): Promise<void> {
  const { db, services } = context;
  if (page.processedImagePath === null) throw new Error('The page has not been rendered.');

  const path = evenlyLitPath(page.processedImagePath);
  try {
    // The system may empty the cache at any time, and a page that is read again has nothing there.
    const isKept = (await services.cache.size(path)) !== null;
    const image = isKept
      ? await services.cache.read(path)
      : (await renderFromOriginal(context, page)).evenlyLit.bytes;

    const text = await onGpu(services.lifecycle, () =>
      readText(services, image, context.languages()),
    );
    if (text.turn !== 0 && (await mayTurn(db, page))) await storeUpright(context, page, text);
    else await storeWords(context, page, wordsAsThePageLies(text));
  } finally {
    await discardFiles(services.cache, [path]);
  }
}
