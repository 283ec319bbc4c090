import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { createEdgeDetector } from '@/imaging/EdgeDetector';

import { loadEdgeModel } from '../../dev/node/edgeModel';
import { readUri } from '../../dev/node/files';
import { createNodeOcr } from '../../dev/node/ocr';
import { loadSkia } from '../../dev/node/skia';
import { afterThisTest } from '../support/cleanUp';
import { readPdf } from '../support/pdf/readPdf';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, settle, type TestApp } from '../support/testApp';

/** With the real edge model and real text recognition, and neither a store nor a cloud in reach. */
async function scanInvoiceInAirplaneMode(): Promise<TestApp> {
  const edgeDetector = createEdgeDetector(await loadSkia(), await loadEdgeModel());
  const ocr = createNodeOcr();
  afterThisTest(ocr.close);
  const app = await openTestApp({ edgeDetector, ocr });
  app.services.billing.offline = true;
  app.services.syncStore.behaviour.callsUntilOutage = 0;
  app.services.camera.photoFile = join(__dirname, '../../dev/samples/invoice.jpg');

  await renderApp(app);
  await tap('Scan');
  await tap('Take photo');
  await tap('Save');
  await screen.findByRole('button', { name: 'Share' });
  await settle(app);
  return app;
}

test('check 4: offline, a printed page is recognised and a word from it finds the document', async () => {
  const app = await scanInvoiceInAirplaneMode();

  await tap('Back');
  await tap('Search', 'tab');
  await typeInto('Search', 'terracotta');

  expect(await app.db.all('SELECT ocrState FROM documents')).toEqual([{ ocrState: 'done' }]);
  expect(await screen.findByText(/Terracotta pots, large/)).toBeOnTheScreen();
});

test('check 5: another reader finds a word from the page in the shared PDF', async () => {
  const { sharePdf } = (await scanInvoiceInAirplaneMode()).services.sharing;

  await tap('Share');
  await tap('Share PDF');
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());

  expect(readPdf(await readUri(sharePdf.mock.calls[0][0])).text).toContain('Terracotta');
});
