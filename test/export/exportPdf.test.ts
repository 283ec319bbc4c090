import { existsSync } from 'node:fs';

import { listPages, updatePage } from '@/db/pages';
import { sweepOldExports } from '@/export/exportFiles';
import { exportPdf, type ExportRequest, type ExportWatcher } from '@/export/exportPdf';
import type { ScanDocument } from '@/model/document';
import type { PageStage } from '@/model/page';
import { UNCHANGED_MASKING, withRegionDrawn } from '@/rules/masks/masking';
import { ProRequiredError } from '@/rules/plans';

import { DAY, HOUR } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { annotate, penStroke, textBox } from '../support/marks';
import { blackShare, readExport } from '../support/pdf/exportedPdf';
import { openTestApp, settle, type TestApp } from '../support/testApp';

const CARD_PAGE = 'Card 4111 1111 1111 1111 accepted';
const MASKED = { masking: UNCHANGED_MASKING };

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
  app.processingStore.getState().hold();
});

function start(
  document: ScanDocument,
  options: Partial<ExportRequest> = {},
  watcher?: ExportWatcher,
) {
  const request = { documentIds: [document.id], pageRange: '', smaller: false, masking: null };
  const { plan } = app.planStore.getState();
  return exportPdf({ ...app, plan }, { ...request, ...options }, watcher);
}

async function exported(document: ScanDocument, options?: Partial<ExportRequest>) {
  return readExport((await start(document, options))!);
}

async function storedImage(document: ScanDocument): Promise<Buffer> {
  const [page] = await listPages(app.db, document.id);
  return Buffer.from(await app.services.files.read(page.processedImagePath!));
}

async function addWithSecondPageAt(stage: PageStage): Promise<ScanDocument> {
  const document = await addDocument(app, { texts: ['One', 'Two'] });
  const [, second] = await listPages(app.db, document.id);
  await app.db.write((transaction) => updatePage(transaction, { ...second, stage }));
  return document;
}

const countImages = (pdf: Buffer) => pdf.toString('latin1').match(/\/Subtype \/Image/g)?.length;

test('a page without marks is copied, not encoded again', async () => {
  const document = await addDocument(app);

  const { bytes } = await exported(document, MASKED);

  expect(bytes.includes(await storedImage(document))).toBe(true);
});

test('a masked page brings one image, and it is not the stored one', async () => {
  const document = await addDocument(app, { texts: [CARD_PAGE] });

  const { bytes } = await exported(document, MASKED);

  expect(countImages(bytes)).toBe(1);
  expect(bytes.includes(await storedImage(document))).toBe(false);
});

test('pages outside the range are absent altogether', async () => {
  const document = await addDocument(app, { texts: ['One', 'Two', 'Three'] });

  const { pages, bytes } = await exported(document, { pageRange: '1, 3' });

  expect(pages.map((page) => page.text.trim())).toEqual(['One', 'Three']);
  expect(countImages(bytes)).toBe(2);
});

test('several documents make one PDF, named after the first', async () => {
  const lease = await addDocument(app, { title: 'Lease', texts: ['Rent'] });
  const bill = await addDocument(app, { texts: ['Water'] });

  const { pages, fileName } = await exported(lease, { documentIds: [lease.id, bill.id] });

  expect(pages.map((page) => page.text.trim())).toEqual(['Rent', 'Water']);
  expect(fileName).toBe('Lease and 1 more.pdf');
});

test('a masked number is in neither the file name nor the metadata', async () => {
  const document = await addDocument(app, { title: 'Visa 4111', texts: [CARD_PAGE] });

  const { fileName, info } = await exported(document, MASKED);

  expect(fileName).toBe('Visa.pdf');
  expect(JSON.stringify(info)).not.toContain('4111');
});

test('a typed number is masked in the text and in the pixels', async () => {
  const document = await addDocument(app, { texts: ['Note'] });
  await annotate(app, document, [textBox('020 7946 0958 evenings')]);

  const { text, pages } = await exported(document, MASKED);

  expect(text.trim().split(/\s+/)).toEqual(['Note', 'evenings']);
  expect(blackShare(pages[0].images[0], { x: 0.1, y: 0.5, w: 0.2, h: 0.025 })).toBe(1);
});

test('a number that is partly crossed out is masked whole', async () => {
  const document = await addDocument(app, { texts: ['123 456 789'] });
  await annotate(app, document, [penStroke([0.17, 0.09], { strokeWidth: 0.01 })]);

  expect((await exported(document, MASKED)).text).toBe('');
});

test('a masked export without Pro is refused, not sent unmasked', async () => {
  app = await openTestApp();
  const document = await addDocument(app, { texts: [CARD_PAGE] });

  await expect(start(document, MASKED)).rejects.toThrow(ProRequiredError);
});

test.each([
  ['toRender', 'Page 2 is still being prepared.'],
  ['renderFailed', 'Page 2 could not be prepared.'],
] as const)('a page at stage %s is never exported', async (stage, reason) => {
  await expect(start(await addWithSecondPageAt(stage))).rejects.toThrow(reason);
});

test.each(['toRead', 'readFailed'] as const)(
  'a page at stage %s is never exported as if it had been checked',
  async (stage) => {
    await expect(start(await addWithSecondPageAt(stage), MASKED)).rejects.toThrow(
      /Page 2 .* checked/,
    );
  },
);

test('an unread page outside the range does not hold a masked export up', async () => {
  const document = await addWithSecondPageAt('readFailed');

  await expect(start(document, { ...MASKED, pageRange: '1' })).resolves.toMatch(/\.pdf$/);
});

test('a drawn mask is not trusted once its page has been cropped anew', async () => {
  const document = await addDocument(app);
  const [page] = await listPages(app.db, document.id);
  const masking = withRegionDrawn(UNCHANGED_MASKING, page, page.ocrBlocks[0].box);
  const cropped = { ...page, processedImagePath: page.originalImagePath };
  await app.db.write((transaction) => updatePage(transaction, cropped));

  await expect(start(document, { masking })).rejects.toThrow(
    'Page 1 changed after you drew on it.',
  );
});

describe.each([
  ['gone', (path: string) => app.services.files.remove(path)],
  ['empty', (path: string) => app.services.files.write(path, new Uint8Array())],
])('when a finished image is %s', (_, spoil) => {
  async function addSpoiledDocument(): Promise<ScanDocument> {
    app = await openTestApp({ pro: true });
    const document = await addDocument(app, { texts: ['One', 'Two'] });
    await settle(app);
    const [, second] = await listPages(app.db, document.id);
    await spoil(second.processedImagePath!);
    return document;
  }

  test('the export says that the page is being prepared', async () => {
    const document = await addSpoiledDocument();

    await expect(start(document)).rejects.toThrow('Page 2 is still being prepared.');
  });

  test('the page is made again from its photo, for the next try', async () => {
    const document = await addSpoiledDocument();

    await start(document).catch(() => {});
    await settle(app);

    expect((await exported(document)).pages[1].images).toHaveLength(1);
  });
});

test('more than 200 pages are refused', async () => {
  const document = await addDocument(app);

  const tooMany = start(document, { documentIds: Array(201).fill(document.id) });

  await expect(tooMany).rejects.toThrow('One PDF can hold 200 pages.');
});

test('an export reports its progress after each page', async () => {
  const onProgress = jest.fn();

  await start(await addDocument(app, { texts: ['One', 'Two', 'Three'] }), {}, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
});

test('an export that is called off leaves no file', async () => {
  const controller = new AbortController();
  const watcher = { signal: controller.signal, onProgress: () => controller.abort() };

  expect(await start(await addDocument(app), {}, watcher)).toBeNull();
  expect(await app.services.cache.list('exports')).toEqual([]);
});

test('an export is swept once it is a day old, and a later one of the same name stays', async () => {
  const document = await addDocument(app);
  const old = await start(document);
  app.services.clock.advance(HOUR);
  const recent = await start(document);
  app.services.clock.advance(DAY - HOUR);

  await sweepOldExports(app.services);

  expect(existsSync(new URL(old!))).toBe(false);
  expect(existsSync(new URL(recent!))).toBe(true);
});
