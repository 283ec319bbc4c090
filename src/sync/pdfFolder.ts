import isEqual from 'fast-deep-equal';

import {
  listPrivateDocumentIds,
  markPdfPublished,
  markPdfsToCheck,
  markPdfUnpublished,
  nextPdfToPublish,
  type PdfToPublish,
} from '@/db/sync/publishedPdfs';
import { pdfFileName } from '@/rules/fileName';
import type { SyncStore } from '@/services/SyncStore';

import type { SyncContext } from './SyncContext';

/** The start of the document's id keeps equal titles apart, and the user's own files out of reach. */
const TAG_LENGTH = 8;
/** iCloud adds a number when two devices make a file of the same name. */
const TAGGED_NAME = / \[([0-9a-f]{8})\]( \d+)?\.pdf$/;

function tagOf(documentId: string): string {
  return documentId.slice(0, TAG_LENGTH);
}

function cloudPdfName(title: string, documentId: string): string {
  return pdfFileName(title).replace(/\.pdf$/, ` [${tagOf(documentId)}].pdf`);
}

async function listNamesByTag(syncStore: SyncStore): Promise<Map<string, string[]>> {
  const names = new Map<string, string[]>();
  for (const name of await syncStore.listPdfs()) {
    const tag = TAGGED_NAME.exec(name)?.[1];
    if (tag) names.set(tag, [...(names.get(tag) ?? []), name]);
  }
  return names;
}

/** Takes the PDFs of locked, trashed and purged documents out of the visible folder. */
export async function withdrawPdfs({ db, services: { syncStore } }: SyncContext): Promise<void> {
  const listed = await listNamesByTag(syncStore);
  const ids = await listPrivateDocumentIds(db);
  await db.writeQuietly((transaction) => markPdfsToCheck(transaction, ids));
  for (const name of ids.flatMap((id) => listed.get(tagOf(id)) ?? [])) {
    await syncStore.removePdf(name);
  }
}

async function publishPdf(
  { db, services: { syncStore, files } }: SyncContext,
  pdf: PdfToPublish,
  presentNames: string[],
): Promise<void> {
  const name = cloudPdfName(pdf.title, pdf.id);
  if (pdf.hasSamePages && isEqual(presentNames, [name])) return;
  if ((await files.size(pdf.pdfPath)) === null) return;

  // An upload that is cut short can leave an empty file under the right name.
  await db.writeQuietly((transaction) => markPdfUnpublished(transaction, pdf.id));
  // Old names go first: to iCloud, one that differs only in case or accents is the same file.
  for (const old of presentNames) if (old !== name) await syncStore.removePdf(old);
  await syncStore.putPdf(name, pdf.pdfPath);
}

export async function publishPdfs(context: SyncContext): Promise<void> {
  const { db, services, mayGoOn } = context;
  let next = await nextPdfToPublish(db);
  if (!next) return;

  const listed = await listNamesByTag(services.syncStore);
  while (next && mayGoOn()) {
    const pdf: PdfToPublish = next;
    await publishPdf(context, pdf, listed.get(tagOf(pdf.id)) ?? []);
    await db.writeQuietly((transaction) => markPdfPublished(transaction, pdf));
    next = await nextPdfToPublish(db, pdf.id);
  }
}

export async function removeAllPdfs(syncStore: SyncStore): Promise<void> {
  const listed = await listNamesByTag(syncStore);
  for (const name of [...listed.values()].flat()) await syncStore.removePdf(name);
}
