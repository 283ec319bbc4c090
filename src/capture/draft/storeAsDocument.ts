import { intlFormat } from 'date-fns/intlFormat';

import { replaceAnnotations } from '@/db/annotations';
import type { Transaction } from '@/db/Database';
import { putDocument } from '@/db/documents';
import { listPages, replacePages } from '@/db/pages';
import { notePagesChanged } from '@/db/processing/pageStages';
import { noteTurned } from '@/db/processing/turnedPages';
import { addUnchargedScan } from '@/db/unchargedScans';
import { listVaults } from '@/db/vaults';
import { hasNewPhotos, isEdit, type Draft, type DraftPage } from '@/model/draft';
import { FULL_FRAME } from '@/model/geometry';
import { UNRENDERED, type Page } from '@/model/page';
import { UserError } from '@/model/UserError';
import { PRESET_VAULT_IDS } from '@/model/vault';
import { isLost, type Files } from '@/services/Files';
import type { Services } from '@/services/Services';

import { hasUnsavedWork, isChanged, isReshaped, recipeChanges } from './draftChanges';

type Surroundings = Pick<Services, 'clock' | 'files' | 'locale'>;

function defaultTitle({ clock, locale }: Surroundings): string {
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const time = { hour: 'numeric', minute: '2-digit', timeZone: clock.timeZone() } as const;
  return `Scan ${intlFormat(clock.now(), { ...date, ...time }, { locale })}`;
}

function newPage({ documentId }: Draft, page: DraftPage): Page {
  const { id, photoPath, rotation, filter } = page;
  const corners = page.corners ?? FULL_FRAME;
  return { id, documentId, originalImagePath: photoPath, corners, rotation, filter, ...UNRENDERED };
}

async function storeNewScan(transaction: Transaction, draft: Draft, services: Surroundings) {
  const now = services.clock.now();
  const vault = (await listVaults(transaction)).find(({ id }) => id === draft.vaultId);
  await putDocument(transaction, {
    id: draft.documentId,
    title: defaultTitle(services),
    vaultId: vault?.id ?? PRESET_VAULT_IDS.notes,
    filedBy: vault ? 'user' : 'nobody',
    tagIds: [],
    createdAt: now,
    updatedAt: now,
    pdfPath: null,
    ocrState: 'pending',
    syncState: 'local',
    deletedAt: null,
  });
  const pages = draft.pages.map((page) => newPage(draft, page));
  await replacePages(transaction, draft.documentId, pages);
}

/**
 * Sync and the page queue may have changed the document while it was being edited. So only what
 * the user changed is laid over the stored pages, and pages that arrived meanwhile are kept.
 */
function applyEdits(draft: Draft, stored: Page[]): Page[] {
  const edited = draft.pages.flatMap((page) => {
    if (!page.saved) return newPage(draft, page);
    const latest = stored.find(({ id }) => id === page.id);
    if (!latest) return [];
    return isChanged(page) ? { ...latest, ...recipeChanges(page), ...UNRENDERED } : latest;
  });
  const arrived = stored.filter(({ id }) => !draft.savedPageIds?.includes(id));
  return [...edited, ...arrived];
}

/** A changed page gives up its finished image, which only its photo can replace. */
async function requirePhotos({ pages }: Draft, files: Files): Promise<void> {
  for (const [index, page] of pages.entries()) {
    if (isChanged(page) && (await isLost(files, page.photoPath))) {
      throw new UserError(
        `The photo of page ${index + 1} is missing. Retake it, or leave that page as it was.`,
      );
    }
  }
}

async function storeEdits(transaction: Transaction, draft: Draft, { clock, files }: Surroundings) {
  const stored = await listPages(transaction, draft.documentId);
  const pages = applyEdits(draft, stored);
  if (stored.length === 0 || pages.length === 0) {
    throw new UserError('These pages have been deleted, so the changes cannot be saved.');
  }
  await requirePhotos(draft, files);

  await replacePages(transaction, draft.documentId, pages);
  for (const page of draft.pages.filter(isReshaped)) {
    await replaceAnnotations(transaction, page.id, []);
  }
  for (const page of draft.pages) {
    if ('rotation' in recipeChanges(page)) await noteTurned(transaction, page.id);
  }
  await notePagesChanged(transaction, draft.documentId, clock.now());
}

/** Save's one transaction. The page queue finds the new and changed pages, and takes it from there. */
export async function storeAsDocument(
  transaction: Transaction,
  draft: Draft,
  services: Surroundings,
): Promise<void> {
  if (!hasUnsavedWork(draft)) return;
  const store = isEdit(draft) ? storeEdits : storeNewScan;
  await store(transaction, draft, services);
  if (hasNewPhotos(draft)) await addUnchargedScan(transaction, draft.id);
}
