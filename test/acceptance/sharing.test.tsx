import { screen } from '@testing-library/react-native';

import { listAnnotations } from '@/db/annotations';
import { listPages, updatePage } from '@/db/pages';
import { putSignature } from '@/db/signatures';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg } from '@/imaging/images';
import type { Page, PageRecipe } from '@/model/page';
import { WATERMARK_TEXT } from '@/pdf/watermark';
import { unionOf } from '@/rules/geometry/boxes';

import { createNodeOcr } from '../../dev/node/ocr';
import { addDocument } from '../support/addDocument';
import { afterThisTest } from '../support/cleanUp';
import { printSheet, zigzagSignature } from '../support/marks';
import { blackShare } from '../support/pdf/exportedPdf';
import { layOutStage, shareAndRead, STAGE, touch } from '../support/screens/markScreens';
import { renderApp, tap } from '../support/screens/renderApp';
import { openTestApp, settle, type TestApp } from '../support/testApp';

const RECEIPT =
  'Thank you for your order\nCard 4111 1111 1111 1111 accepted\nPlease keep this receipt';

/** Takes a printed receipt through the page queue. */
async function scanReceipt(app: TestApp, recipe: Partial<PageRecipe> = {}): Promise<Page> {
  const { id } = await addDocument(app);
  const [page] = await listPages(app.db, id);
  const photo = disposing((own) =>
    encodeJpeg(own(printSheet(app.services, RECEIPT, { width: 700, height: 400 }, 0.04)), 90),
  );
  await app.services.files.write(page.originalImagePath, photo.bytes);
  await app.db.write((transaction) =>
    updatePage(transaction, { ...page, ...recipe, stage: 'toRender' }),
  );
  await settle(app);
  return (await listPages(app.db, id))[0];
}

test.each([
  ['an upright colour page', { rotation: 0, filter: 'original' }],
  ['a rotated black and white page', { rotation: 90, filter: 'bw' }],
] as const)(
  'check 6: auto-mask boxes a card number on %s, in the export only',
  async (_, recipe) => {
    const ocr = createNodeOcr();
    afterThisTest(ocr.close);
    const app = await openTestApp({ pro: true, ocr });
    const page = await scanReceipt(app, recipe);
    const checksum = await app.services.files.checksum(page.processedImagePath!);
    const number = unionOf(
      page.ocrBlocks.filter(({ text }) => /\d/.test(text)).map(({ box }) => box),
    );
    await renderApp(app, `/document/${page.documentId}`);

    await tap('Share');
    await tap('Auto-mask', 'switch');
    const { text, pages } = await shareAndRead(app);

    expect(blackShare(pages[0].images[0], number)).toBe(1);
    expect(text).not.toMatch(/\d/);
    expect(text).toMatch(/Card\s+accepted/);
    expect(await listPages(app.db, page.documentId)).toEqual([page]);
    expect(await app.services.files.checksum(page.processedImagePath!)).toBe(checksum);
  },
);

test('check 7: each page of a free export has the footer mark, and none after upgrading', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app, { texts: ['One', 'Two'] });
  await renderApp(app, `/share?ids=${id}`);

  const free = await shareAndRead(app);
  app.services.billing.grantPro();
  await screen.findByLabelText('Auto-mask');
  const pro = await shareAndRead(app);

  const footers = free.pages.map(({ runs }) => runs.find(({ box }) => box.y > 0.95)?.text);
  expect(footers).toEqual([WATERMARK_TEXT, WATERMARK_TEXT]);
  expect(pro.text).not.toContain(WATERMARK_TEXT);
});

test.each([0, 90] as const)(
  'check 11: a saved signature placed on a page turned by %d° shows there and in the export',
  async (rotation) => {
    const app = await openTestApp();
    await app.db.write((transaction) => putSignature(transaction, zigzagSignature()));
    const page = await scanReceipt(app, { rotation });
    await renderApp(app, `/document/${page.documentId}`);

    await tap('Annotate');
    await layOutStage();
    await tap('Sign');
    await tap('Signature 1');
    await screen.findByLabelText(/Selected: Signature/);
    await touch('move', [STAGE.width / 2, STAGE.height / 2, 0, STAGE.height]);
    await screen.findByLabelText(/Selected: Signature, 0% across/);
    await tap('Save');
    expect(await screen.findByLabelText('1 mark')).toBeOnTheScreen();
    await tap('Share');
    const [image] = (await shareAndRead(app)).pages[0].images;

    const [{ rect }] = await listAnnotations(app.db, page.id);
    expect(rect!.y + rect!.h).toBeCloseTo(1);
    expect(blackShare(image, rect!)).toBeGreaterThan(0.05);
  },
);
