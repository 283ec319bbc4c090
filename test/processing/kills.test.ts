import { getDocument } from '@/db/documents';
import { listPages } from '@/db/pages';

import { createFakeLifecycle } from '../fakes/lifecycle';
import { launch, openTestApp, settle, type TestApp } from '../support/testApp';
import { expectNoStrayFiles, saveScan } from './savedScan';

/**
 * Kills the app at one of its writes: a file is left half written, a removal or a commit does not
 * happen, and the call never returns. Resolves once that has happened and the storage works again.
 */
function killAtWrite({ services }: TestApp, fatalWrite: number): Promise<'killed'> {
  let writes = 0;
  const isFatal = () => ++writes === fatalWrite;

  return new Promise((resolve) => {
    function die(): Promise<never> {
      resolve('killed');
      return new Promise(() => {});
    }

    for (const files of [services.files, services.cache]) {
      const { write, remove } = files;
      files.write = (path, bytes) =>
        isFatal() ? write(path, bytes.slice(0, bytes.length / 2)).then(die) : write(path, bytes);
      files.remove = (path) => (isFatal() ? die() : remove(path));
    }
    const { exec } = services.sql;
    services.sql.exec = (script) =>
      script === 'COMMIT' && isFatal() ? exec('ROLLBACK').then(die) : exec(script);
  });
}

async function relaunch(killed: TestApp): Promise<TestApp> {
  // Its queue never becomes idle, so cleaning up after the test must not wait for that.
  killed.processingStore.setState({ whenIdle: async () => {} });
  const app = await launch({ ...killed.services, lifecycle: createFakeLifecycle() });
  await settle(app);
  return app;
}

async function expectWholeFile(app: TestApp, path: string): Promise<void> {
  const ending = Buffer.from(await app.services.files.read(path))
    .toString('latin1')
    .slice(-5);
  expect(ending).toMatch(path.endsWith('.pdf') ? /%%EOF$/ : /\xff\xd9$/);
}

test('after a kill at any write, the next launch finishes the scan and leaves nothing over', async () => {
  let kills = 0;
  for (;;) {
    const doomed = await openTestApp();
    const scan = await saveScan(doomed, 2);
    const outcome = await Promise.race([killAtWrite(doomed, kills + 1), scan.process()]);
    if (outcome !== 'killed') break;
    kills++;

    const app = await relaunch(doomed);

    const document = await getDocument(app.db, scan.id);
    expect(document).toMatchObject({ ocrState: 'done', pageIds: scan.pages.map(({ id }) => id) });
    await expectWholeFile(app, document.pdfPath);
    for (const page of await listPages(app.db, scan.id)) {
      expect(page.ocrText).toBe(app.services.ocr.text);
      await expectWholeFile(app, page.processedImagePath);
    }
    await expectNoStrayFiles(app, scan.id);
  }

  expect(kills).toBeGreaterThan(10);
});
