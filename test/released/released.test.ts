// Each folder here holds what one release stored. Never change one: make the app read it.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listTrash } from '@/db/trash';
import { exportPdf } from '@/export/exportPdf';
import { PLANS } from '@/rules/plans';

import { createNodeFiles } from '../../dev/node/files';
import { openNodeSqlite } from '../../dev/node/sqlite';
import { createFakeKeyValueStore } from '../fakes/keyValueStore';
import { makeTemporaryFolder } from '../support/cleanUp';
import { scanOf } from '../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../support/fileFaults';
import { foundTitles, listedTitles, search, visibilityOf } from '../support/library';
import { libraryOf } from '../support/libraryOf';
import { blackShare, readExport } from '../support/pdf/exportedPdf';
import { stagesOf } from '../support/savedScan';
import { openDevice, sync } from '../support/sync/devices';
import { launch, settle, type TestApp } from '../support/testApp';
import { createTestServices } from '../support/testServices';

const RELEASES = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const ALONG_THE_PEN_STROKE = { x: 0.2, y: 0.648, w: 0.6, h: 0.004 };

describe.each(RELEASES)('the library that %s saved', (release) => {
  let folder: string;

  beforeEach(() => {
    folder = makeTemporaryFolder();
    cpSync(join(__dirname, release), folder, { recursive: true });
  });

  const readJson = (name: string) => JSON.parse(readFileSync(join(folder, name), 'utf8'));

  /** Offline, so that all it knows comes from the phone's own storage. */
  async function openLibrary(): Promise<TestApp> {
    const services = await createTestServices(folder);
    services.sql = openNodeSqlite(join(folder, 'flatleaf.db'));
    services.preferences = createFakeKeyValueStore(readJson('preferences.json'));
    services.secrets = createFakeKeyValueStore(readJson('secrets.json'));
    services.billing.offline = true;
    services.syncStore.behaviour.signedIn = false;
    const app = await launch(services);
    await settle(app);
    return app;
  }

  async function exportLease(app: TestApp) {
    const [{ id }] = await search(app, 'lease');
    const request = { documentIds: [id], pageRange: '', smaller: false, masking: null };
    return readExport((await exportPdf({ ...app, plan: PLANS.pro }, request))!);
  }

  test('opens with every document, page, mark, vault, tag and signature', async () => {
    expect(await libraryOf(await openLibrary())).toMatchObject(readJson('expected.json'));
  });

  test('loses no file at launch', async () => {
    expect(await fileFaults(await openLibrary())).toEqual(NO_FILE_FAULTS);
  });

  test('keeps the owner’s preferences', async () => {
    const { settingsStore, libraryStore } = await openLibrary();

    expect(settingsStore.getState()).toMatchObject({
      theme: 'dark',
      ocrLanguages: ['de', 'en'],
      syncEnabled: true,
    });
    expect(libraryStore.getState().order).toBe('nameAscending');
  });

  test('keeps Pro', async () => {
    const { planStore } = await openLibrary();

    expect(planStore.getState().isPro).toBe(true);
  });

  test('lists neither its locked nor its trashed document', async () => {
    expect(await listedTitles(await openLibrary())).toEqual(['Lease']);
  });

  test('has its trashed document in the Trash', async () => {
    const app = await openLibrary();

    expect(await listTrash(app.db, visibilityOf(app))).toMatchObject([{ title: 'Receipt' }]);
  });

  test.each([
    ['a colour page', 'agreement'],
    ['a B&W page', 'MONTHLY'],
    ['a tag', 'home'],
  ])('is searched by a word of %s', async (_, word) => {
    expect(await foundTitles(await openLibrary(), word)).toEqual(['Lease']);
  });

  test('finds its locked document once the vault is unlocked', async () => {
    const app = await openLibrary();
    const { vaults, unlock } = app.lockStore.getState();

    await unlock(vaults.find(({ name }) => name === 'Private')!.id);

    expect(await foundTitles(app, 'specimen')).toEqual(['Passport']);
  });

  test('exports the printed and the typed words', async () => {
    const { pages } = await exportLease(await openLibrary());

    expect(pages.map((page) => page.text)).toEqual([
      'Garden\nlease\nagreement\nApproved',
      'Rent is due\nmonthly',
    ]);
  });

  test('exports the marks', async () => {
    const { pages } = await exportLease(await openLibrary());

    expect(blackShare(pages[0].images[0], ALONG_THE_PEN_STROKE)).toBe(1);
  });

  test('has an unsaved scan that can still be saved', async () => {
    const app = await openLibrary();

    const id = await scanOf(app).save();
    await settle(app);

    expect(await stagesOf(app, id)).toEqual(['done']);
  });

  test('has nothing to exchange with its cloud copy', async () => {
    const app = await openLibrary();
    app.services.syncStore.behaviour.signedIn = true;

    await sync(app);

    expect(app.syncStatusStore.getState()).toMatchObject({ status: 'synced', problems: [] });
    expect(app.services.syncStore.transfers).toEqual([]);
  });

  test('comes whole from its cloud copy onto a new device', async () => {
    const newPhone = await openDevice(createNodeFiles(join(folder, 'cloud')));

    expect(await libraryOf(newPhone)).toMatchObject(readJson('expected.json'));
  });
});
