import { readFileSync } from 'node:fs';

import { getDocument } from '@/db/documents';
import { saveSignature } from '@/db/signatures';

import { createNodeOcr } from '../../dev/node/ocr';
import { afterThisTest } from '../support/cleanUp';
import { cameraFile, capture, scanOf } from '../support/drafts';
import { libraryOf } from '../support/libraryOf';
import {
  annotate,
  highlight,
  penStroke,
  placedSignature,
  textBox,
  zigzagSignature,
} from '../support/marks';
import { createRemote, openDevice, sync } from '../support/sync/devices';
import { settle, type TestApp } from '../support/testApp';

/** A photographed invoice and a black and white page, read by the real engine. */
async function scanTwoPages(app: TestApp): Promise<string> {
  const ocr = createNodeOcr();
  afterThisTest(ocr.close);
  Object.assign(app.services.ocr, ocr);

  await scanOf(app).addCapture(await cameraFile(app, readFileSync('dev/samples/invoice.jpg')), {});
  await scanOf(app).setFilter([await capture(app)], 'bw');
  const id = await scanOf(app).save();
  await settle(app);
  return id;
}

async function markAndSign(app: TestApp, id: string): Promise<void> {
  const signature = zigzagSignature();
  await app.db.write((transaction) => saveSignature(transaction, signature));
  await annotate(app, (await getDocument(app.db, id))!, [
    highlight([0.1, 0.2, 0.6, 0.2]),
    penStroke([0.1, 0.3, 0.6, 0.35]),
    textBox('Bezahlt ✓ 支払済み'),
    placedSignature(signature),
  ]);
}

test('a scanned, recognised, annotated and signed document arrives whole', async () => {
  const remote = createRemote();
  const phone = await openDevice(remote);
  const tablet = await openDevice(remote);
  await markAndSign(phone, await scanTwoPages(phone));

  await sync(phone, tablet);

  const arrived = await libraryOf(tablet);
  expect(arrived.documents[0].pages[0].ocrText).toMatch(/invoice/i);
  expect(arrived).toEqual(await libraryOf(phone));
});
