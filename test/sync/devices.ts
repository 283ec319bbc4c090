import { listAnnotations, replaceAnnotations } from '@/db/annotations';
import { deleteDocument, editDocument, getDocument, type DocumentChanges } from '@/db/documents';
import { listPages, updatePage } from '@/db/pages';
import { listSignatures } from '@/db/signatures';
import { listTags } from '@/db/tags';
import { listVaults, putVault } from '@/db/vaults';
import { documentFilePath, documentFolder } from '@/model/paths';
import type { Vault } from '@/model/vault';
import type { Files } from '@/services/Files';
import type { Services } from '@/services/Services';

import { createFakeCloud } from '../../dev/cloud/fakeCloud';
import { createNodeFiles } from '../../dev/node/files';
import { addDocument } from '../support/addDocument';
import { makeTemporaryFolder } from '../support/cleanUp';
import { launch, settle, type TestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';

export const createRemote = () => createNodeFiles(makeTemporaryFolder());

/** A Pro user's device with sync on. */
export async function openDevice(
  remote: Files,
  replaced: Partial<Services> = {},
): Promise<TestApp> {
  const services = Object.assign(await createTestServices(), replaced);
  services.syncStore = createFakeCloud(remote, services);
  services.billing.grantPro();
  const app = await launch(services);
  await app.syncStatusStore.getState().setEnabled(true);
  await settle(app);
  return app;
}

/** Syncs each device in turn. */
export async function sync(...devices: TestApp[]): Promise<void> {
  for (const device of devices) {
    await settle(device);
    await device.syncStatusStore.getState().syncNow();
  }
}

/** Two devices that both hold one document, called Letter. */
export async function openSyncedPair() {
  const remote = createRemote();
  const phone = await openDevice(remote);
  const tablet = await openDevice(remote);
  const { id } = await addDocument(phone, { title: 'Letter' });
  await sync(phone, tablet);
  return { remote, phone, tablet, id };
}

export function edit({ db, services }: TestApp, id: string, changes: DocumentChanges) {
  return db.write((transaction) => editDocument(transaction, id, services.clock.now(), changes));
}

export async function purge({ db, services }: TestApp, id: string) {
  await db.write((transaction) => deleteDocument(transaction, id));
  await services.files.remove(documentFolder(id));
}

export function addNote({ db, services }: TestApp, documentId: string, text: string) {
  return db.write(async (transaction) => {
    const [{ id: pageId }] = await listPages(transaction, documentId);
    const note = {
      id: services.newId(),
      pageId,
      kind: 'text' as const,
      text,
      rect: { x: 0.1, y: 0.5, w: 0.5, h: 0.1 },
      color: '#000000',
      strokeWidth: 0.03,
      points: null,
      signatureId: null,
      signatureStrokes: null,
      createdAt: services.clock.now(),
    };
    await replaceAnnotations(transaction, pageId, [
      ...(await listAnnotations(transaction, pageId)),
      note,
    ]);
    await editDocument(transaction, documentId, services.clock.now(), { pdfPath: null });
  });
}

/** Gives the first page a new photo, as a retake would. */
export async function replacePhoto({ db, services }: TestApp, documentId: string) {
  const [page] = await listPages(db, documentId);
  const originalImagePath = documentFilePath(documentId, services.newId(), 'jpg');
  await services.files.write(originalImagePath, Buffer.from(originalImagePath));
  await db.write(async (transaction) => {
    await updatePage(transaction, { ...page, originalImagePath });
    await editDocument(transaction, documentId, services.clock.now());
  });
  await services.files.remove(page.originalImagePath);
}

export async function saveVault({ db, services }: TestApp, fields: Partial<Vault>): Promise<Vault> {
  const stored = (await listVaults(db)).find(({ id }) => id === fields.id);
  const fresh = {
    id: services.newId(),
    name: 'Tax',
    icon: 'folder',
    preset: false,
    locked: false,
    sortOrder: 9,
  };
  const vault = { ...(stored ?? fresh), ...fields };
  await db.write((transaction) => putVault(transaction, vault));
  return vault;
}

async function describePages({ db, services }: TestApp, documentId: string) {
  const pages = [];
  for (const page of await listPages(db, documentId)) {
    const paths = [page.originalImagePath, page.processedImagePath!, page.thumbnailPath!];
    const checksums = await Promise.all(paths.map(services.files.checksum));
    pages.push({ ...page, checksums, annotations: await listAnnotations(db, page.id) });
  }
  return pages;
}

/** All that should be the same on every device. */
export async function libraryOf(device: TestApp) {
  const { db } = device;
  const documents = [];
  for (const { id } of await db.all<{ id: string }>(
    'SELECT id FROM documents ORDER BY title, id',
  )) {
    const { pdfPath, syncState, ...document } = (await getDocument(db, id))!;
    documents.push({ ...document, pages: await describePages(device, id) });
  }
  return {
    documents,
    vaults: await listVaults(db),
    tags: await listTags(db),
    signatures: await listSignatures(db),
  };
}

/** Of the documents outside the trash. */
export async function titlesOn(device: TestApp): Promise<string[]> {
  const { documents } = await libraryOf(device);
  return documents.filter(({ deletedAt }) => deletedAt === null).map(({ title }) => title);
}
