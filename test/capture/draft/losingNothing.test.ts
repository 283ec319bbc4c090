import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';
import type { Page } from '@/model/page';
import { errorMessage } from '@/rules/errorMessage';

import {
  cameraFile,
  capture,
  capturePages,
  draftPages,
  idsOf,
  importFiles,
  scanOf,
  tinyPhoto,
} from '../../support/drafts';
import { fileFaults, NO_FILE_FAULTS } from '../../support/fileFaults';
import { killAtWrite } from '../../support/killAtWrite';
import {
  openTestApp,
  restart,
  scansLeft,
  setPro,
  settle,
  type TestApp,
} from '../../support/testApp';
import { createTestServices } from '../../support/testServices';

const DISK_FULL = new Error('ENOSPC: no space left on device');

/** Runs `story` once for each of its writes, killed there. `counted` is what the user had seen. */
async function afterEachKill(
  story: (app: TestApp) => Promise<void>,
  check: (app: TestApp, counted: string[]) => Promise<void>,
): Promise<number> {
  for (let fatalWrite = 1; ; fatalWrite++) {
    const services = await createTestServices();
    services.billing.grantPro();
    let counted: string[] = [];
    const app = await killAtWrite(services, fatalWrite, (doomed) => {
      doomed.scanStore.subscribe(({ draft }) => (counted = draft ? idsOf(draft.pages) : counted));
      return story(doomed);
    });
    if (!app) return fatalWrite - 1;
    await check(app, counted);
  }
}

/** Saves the draft that came back, if one did, and returns every page in the library. */
async function finishTheScan(app: TestApp): Promise<Page[]> {
  if (scanOf(app).draft) await scanOf(app).save();
  await setPro(app, false);
  const documents = await app.db.all<{ id: string }>(
    'SELECT id FROM documents WHERE pdfPath NOTNULL',
  );
  return (await Promise.all(documents.map(({ id }) => listPages(app.db, id)))).flat();
}

test('a kill at any write of capture, import, Save or processing loses and leaves nothing', async () => {
  const kills = await afterEachKill(
    async (app) => {
      await capture(app);
      await importFiles(app, { 'second.jpg': tinyPhoto(app.services.skia) });
      await scanOf(app).save();
    },
    async (app, counted) => {
      expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
      const pages = await finishTheScan(app);
      expect(pages).toMatchObject(counted.map((id) => ({ id, stage: 'done' })));
      expect(scansLeft(app)).toBe(counted.length > 0 ? 4 : 5);
    },
  );

  expect(kills).toBeGreaterThan(30);
});

test('a kill at any write of a retake in Edit pages loses and leaves nothing', async () => {
  let firstId = '';
  const kills = await afterEachKill(
    async (app) => {
      firstId = '';
      firstId = await capture(app);
      const documentId = await scanOf(app).save();
      await settle(app);
      await scanOf(app).beginEdit(documentId);
      await capture(app, { retake: firstId });
      await scanOf(app).save();
    },
    async (app, counted) => {
      const wasRetaken = firstId !== '' && !counted.includes(firstId);
      expect(await fileFaults(app)).toEqual(NO_FILE_FAULTS);
      expect(idsOf(await finishTheScan(app))).toEqual(counted);
      expect(scansLeft(app)).toBe(wasRetaken ? 3 : 5 - counted.length);
    },
  );

  expect(kills).toBeGreaterThan(30);
});

test('the draft comes back after a restart with its order and settings', async () => {
  const app = await openTestApp({ pro: true });
  const [first, second] = await capturePages(app, 2);
  await scanOf(app).movePage(second, 0);
  await scanOf(app).setFilter([first], 'bw');

  const restarted = await restart(app);

  expect(draftPages(restarted)).toMatchObject([{ id: second }, { id: first, filter: 'bw' }]);
});

test('a capture that finds the disk full is not counted, and the draft is kept', async () => {
  const app = await openTestApp({ pro: true });
  const ids = await capturePages(app, 1);
  await settle(app);
  jest.spyOn(app.services.files, 'moveIn').mockRejectedValueOnce(DISK_FULL);

  const message = await capture(app).catch(errorMessage);

  expect(message).toMatch(/out of space/);
  expect(idsOf(draftPages(app))).toEqual(ids);
});

describe('a Save that finds the disk full', () => {
  async function saveOnFullDisk() {
    const app = await openTestApp();
    const pageIds = await capturePages(app, 1);
    const write = jest.spyOn(app.services.files, 'write').mockRejectedValue(DISK_FULL);
    await expect(scanOf(app).save()).rejects.toBe(DISK_FULL);
    write.mockRestore();
    return { app, pageIds };
  }

  test('charges nothing', async () => {
    const { app } = await saveOnFullDisk();

    expect(scansLeft(app)).toBe(5);
  });

  test('works once there is room', async () => {
    const { app, pageIds } = await saveOnFullDisk();

    const documentId = await scanOf(app).save();

    expect(await getDocument(app.db, documentId)).toMatchObject({ pageIds });
  });
});

test('one damaged photo does not fail the other pages', async () => {
  const app = await openTestApp({ pro: true });
  await capture(app);
  await scanOf(app).addCapture(await cameraFile(app, Uint8Array.of(1, 2, 3)), {});
  await capture(app);

  const documentId = await scanOf(app).save();
  await settle(app);

  const stages = (await listPages(app.db, documentId)).map((page) => page.stage);
  expect(stages).toEqual(['done', 'renderFailed', 'done']);
});
