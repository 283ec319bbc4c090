import {
  listPrivateDocumentIds,
  markPdfPublished,
  markPdfsUnpublished,
  nextPdfToPublish,
} from '@/db/publishedPdfs';
import { pdfFileName } from '@/rules/fileName';
import type { SyncStore } from '@/services/SyncStore';

import type { SyncContext } from './SyncContext';

/** The start of the document's id keeps equal titles apart, and the user's own files out of reach. */
const TAG_LENGTH = 8;
const TAGGED_NAME = / \[([0-9a-f]{8})\]\.pdf$/;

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
  await db.writeQuietly((transaction) => markPdfsUnpublished(transaction, ids));
  for (const name of ids.flatMap((id) => listed.get(tagOf(id)) ?? []))
    await syncStore.removePdf(name);
}

export async function publishPdfs({ db, services, mayGoOn }: SyncContext): Promise<void> {
  const { syncStore, files } = services;
  let listed: Map<string, string[]> | undefined;

  while (mayGoOn()) {
    const pdf = await nextPdfToPublish(db);
    if (!pdf) return;
    listed ??= await listNamesByTag(syncStore);

    const name = cloudPdfName(pdf.title, pdf.id);
    const present = listed.get(tagOf(pdf.id)) ?? [];
    const cameFromAnotherDevice = !pdf.replacesOwn && present.join() === name;
    if (!cameFromAnotherDevice && (await files.size(pdf.pdfPath)) !== null) {
      // Old names go first: to iCloud, one that differs only in case or accents is the same file.
      for (const old of present) if (old !== name) await syncStore.removePdf(old);
      await syncStore.putPdf(name, pdf.pdfPath);
      listed.set(tagOf(pdf.id), [name]);
    }
    await db.writeQuietly((transaction) => markPdfPublished(transaction, pdf));
  }
}

export async function removeAllPdfs(syncStore: SyncStore): Promise<void> {
  const listed = await listNamesByTag(syncStore);
  for (const name of [...listed.values()].flat()) await syncStore.removePdf(name);
}
