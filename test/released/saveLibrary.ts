// Run once for each release: npx tsx test/released/saveLibrary.ts
// It uses the app as an owner would, and leaves what was stored in a folder named after the version.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDocument } from '@/db/documents';
import { saveSignature } from '@/db/signatures';
import { drawAnnotation } from '@/imaging/annotations/drawAnnotation';
import { createEdgeDetector } from '@/imaging/EdgeDetector';
import type { Services } from '@/services/Services';
import { openApp, type OpenApp } from '@/store/openApp';

import { loadEdgeModel } from '../../dev/node/edgeModel';
import { createNodeOcr } from '../../dev/node/ocr';
import { openNodeSqlite } from '../../dev/node/sqlite';
import { version } from '../../package.json';
import { createBaseServices } from '../support/baseServices';
import { libraryOf } from '../support/libraryOf';
import {
  annotate,
  highlight,
  penStroke,
  placedSignature,
  printedText,
  textBox,
  zigzagSignature,
} from '../support/marks';
import { paintJpeg } from '../support/paint';

/** Small photos with large letters, since every release adds its files to the repository. */
const PHOTO_SIZE = { width: 150, height: 200 };
const LETTER_SIZE = 0.14;

async function photograph({ services, scanStore }: OpenApp, text: string): Promise<string> {
  const photo = paintJpeg(services.skia, PHOTO_SIZE, (canvas) =>
    drawAnnotation(services, canvas, printedText(text, LETTER_SIZE), PHOTO_SIZE),
  );
  await services.cache.write('photo.jpg', photo);
  return scanStore.getState().addCapture(services.cache.uri('photo.jpg'), {});
}

async function saveAs(app: OpenApp, title: string): Promise<string> {
  const id = await app.scanStore.getState().save();
  await app.processingStore.getState().whenIdle();
  await app.libraryStore.getState().renameDocument(id, title);
  return id;
}

async function addSignedLease(app: OpenApp): Promise<void> {
  await photograph(app, 'Garden\nlease\nagreement');
  const secondPageId = await photograph(app, 'Rent is due\nmonthly');
  await app.scanStore.getState().setFilter([secondPageId], 'bw');
  const id = await saveAs(app, 'Lease');

  const tag = await app.libraryStore.getState().createTag('Home');
  await app.libraryStore.getState().setTagged([id], tag.id, true);

  const signature = zigzagSignature(app.services.clock.now());
  await app.db.write((transaction) => saveSignature(transaction, signature));
  await annotate(app, (await getDocument(app.db, id))!, [
    highlight([0.1, 0.12, 0.55, 0.12]),
    penStroke([0.1, 0.65, 0.9, 0.65]),
    textBox('Approved', { strokeWidth: 0.08 }),
    placedSignature(signature),
  ]);
}

async function addLockedPassport(app: OpenApp): Promise<void> {
  const library = app.libraryStore.getState();
  await photograph(app, 'Specimen\npassport');
  const id = await saveAs(app, 'Passport');
  const vault = await library.createVault({ name: 'Private', icon: 'home', locked: true });
  await library.moveDocuments([id], vault.id);
}

async function addTrashedReceipt(app: OpenApp): Promise<void> {
  await photograph(app, 'Tulips');
  await app.libraryStore.getState().trashDocuments([await saveAs(app, 'Receipt')]);
}

async function fillLibrary(app: OpenApp): Promise<void> {
  await app.planStore.getState().purchase('yearly');
  await addSignedLease(app);
  await addLockedPassport(app);
  await addTrashedReceipt(app);
  await photograph(app, 'Unsaved');
  await app.scanStore.getState().whenIdle();
  await app.processingStore.getState().whenIdle();

  await app.libraryStore.getState().sortBy('nameAscending');
  await app.settingsStore.getState().update({ theme: 'dark', ocrLanguages: ['de', 'en'] });
  await app.syncStatusStore.getState().setEnabled(true);
  await app.syncStatusStore.getState().whenIdle();
}

async function main(): Promise<void> {
  const folder = join(__dirname, version);
  // This throws if the folder exists: a released library is never saved again.
  mkdirSync(folder);
  const services = {
    ...(await createBaseServices(folder)),
    sql: openNodeSqlite(join(folder, 'flatleaf.db')),
    ocr: createNodeOcr(),
  };
  const withoutScreens: Partial<Services> = {
    ...services,
    edgeDetector: createEdgeDetector(services.skia, await loadEdgeModel()),
    biometrics: { availability: async () => 'enrolled', authenticate: async () => true },
    display: { setTheme: () => {}, setPrivate: async () => {} },
  };
  const app = await openApp(withoutScreens as Services);

  await fillLibrary(app);

  const writeJson = (name: string, value: unknown) =>
    writeFileSync(join(folder, name), `${JSON.stringify(value, null, 2)}\n`);
  writeJson('preferences.json', services.preferences.values);
  writeJson('secrets.json', services.secrets.values);
  writeJson('expected.json', await libraryOf(app));
  services.sql.close();
  await services.ocr.close();
  await services.cache.remove('');
}

void main();
