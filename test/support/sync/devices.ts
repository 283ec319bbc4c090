import { listAnnotations, replaceAnnotations } from '@/db/annotations';
import { deleteDocument, editDocument, type DocumentChanges } from '@/db/documents';
import { listPages, updatePage } from '@/db/pages';
import { listVaults, putVault } from '@/db/vaults';
import { documentFilePath, documentFolder } from '@/model/paths';
import type { Vault } from '@/model/vault';
import type { Files } from '@/services/Files';
import type { Services } from '@/services/Services';

import { createFakeCloud } from '../../../dev/cloud/fakeCloud';
import { createNodeFiles } from '../../../dev/node/files';
import { addDocument } from '../addDocument';
import { makeTemporaryFolder } from '../cleanUp';
import { libraryOf } from '../libraryOf';
import { textBox } from '../marks';
import { launch, settle, type TestApp } from '../testApp';
import { createTestServices } from '../testServices';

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
    const earlier = await listAnnotations(transaction, pageId);
    await replaceAnnotations(transaction, pageId, [
      ...earlier,
      textBox(text, { id: services.newId(), pageId }),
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

/** Of the documents outside the trash. */
export async function titlesOn(device: TestApp): Promise<string[]> {
  const { documents } = await libraryOf(device);
  return documents.filter(({ deletedAt }) => deletedAt === null).map(({ title }) => title);
}
