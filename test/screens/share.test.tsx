import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PRESET_VAULT_IDS } from '@/model/vault';

import { addDocument } from '../support/addDocument';
import { blackShare, readExport } from '../support/pdf/exportedPdf';
import { layOutStage, shareAndRead, touch } from '../support/screens/markScreens';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, type TestApp } from '../support/testApp';

async function openShare(texts: string[], fields = {}): Promise<TestApp> {
  const app = await openTestApp({ pro: true });
  const { id } = await addDocument(app, { texts, ...fields });
  await renderApp(app, `/share?ids=${id}`);
  return app;
}

const IN_IDS = { vaultId: PRESET_VAULT_IDS.ids };

test('the screen names the file and gives its size', async () => {
  await openShare(['One', 'Two'], { title: 'Lease 1/2' });

  expect(await screen.findByText('Lease 1-2.pdf')).toBeOnTheScreen();
  expect(await screen.findByText(/^2 pages · about \d+ KB$/)).toBeOnTheScreen();
});

test('a wrong range says why, and nothing can be shared', async () => {
  await openShare(['One', 'Two']);

  await typeInto('Pages', '1-3');

  expect(await screen.findByText(/There is no page 3/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('auto-mask starts switched on for an ID, and says when it found nothing', async () => {
  await openShare(['Library card'], IN_IDS);

  expect(await screen.findByText(/No sensitive numbers were found/)).toBeOnTheScreen();
});

test('a region that is switched off stays readable, and the others stay masked', async () => {
  const app = await openShare(['Passport X1234567 call 555-0142'], IN_IDS);

  await tap('Phone number', 'switch');
  const { text } = await shareAndRead(app);

  expect(text).toContain('555-0142');
  expect(text).not.toContain('X1234567');
});

test('a drawn mask hides the pixels and the words beneath it', async () => {
  const app = await openShare(['Born\n12.08.1974'], IN_IDS);

  await tap('Zoom in or draw a mask');
  await layOutStage();
  await touch('finger', [40, 78, 130, 100]);
  await screen.findByLabelText('Page 1, 1 mask');
  await tap('Done');
  const { text, pages } = await shareAndRead(app);

  expect(text.trim()).toBe('Born');
  expect(blackShare(pages[0].images[0], { x: 0.08, y: 0.12, w: 0.16, h: 0.02 })).toBe(1);
});

test('sharing again after switching auto-mask on sends a new, masked PDF', async () => {
  const app = await openShare(['Passport X1234567']);
  await shareAndRead(app);

  await tap('Auto-mask', 'switch');

  expect((await shareAndRead(app)).text.trim()).toBe('Passport');
});

test('a PDF that is under way when auto-mask is switched on is never sent', async () => {
  const app = await openShare(['Passport X1234567']);
  const autoMask = await screen.findByRole('switch', { name: 'Auto-mask' });

  fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
  fireEvent.press(autoMask);
  await screen.findByRole('button', { name: 'Share PDF' });

  expect(app.services.sharing.sharePdf).not.toHaveBeenCalled();
});

test('a PDF that is under way when the user leaves the app is never sent', async () => {
  const app = await openShare(['One', 'Two']);

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
  app.services.lifecycle.enter('background');
  app.services.lifecycle.enter('active');
  await screen.findByRole('button', { name: 'Share PDF' });

  expect(app.services.sharing.sharePdf).not.toHaveBeenCalled();
});

test('if Pro lapses while auto-mask is on, Share opens the Paywall and sends nothing', async () => {
  const app = await openShare(['Passport X1234567'], IN_IDS);
  await screen.findByRole('switch', { name: 'Auto-mask', checked: true });
  app.services.billing.endPro();
  await screen.findByLabelText('Auto-mask, needs Pro');

  await tap('Share PDF');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(app.services.sharing.sharePdf).not.toHaveBeenCalled();
});

test('buying Pro for auto-mask switches it on', async () => {
  const app = await openTestApp();
  const { id } = await addDocument(app);
  await renderApp(app, `/share?ids=${id}`);

  await tap('Auto-mask, needs Pro', 'switch');
  await tap('Start 7-day free trial');

  expect(await screen.findByRole('switch', { name: 'Auto-mask', checked: true })).toBeOnTheScreen();
});

test('the preview opens at the first page that has a number to mask', async () => {
  await openShare(['Cover', 'Passport X1234567'], IN_IDS);

  expect(await screen.findByLabelText('Page 2, 1 mask')).toBeOnTheScreen();
});

test('Print gets the masked PDF', async () => {
  const { sharing } = (await openShare(['Passport X1234567'], IN_IDS)).services;

  await tap('Print');
  await waitFor(() => expect(sharing.printPdf).toHaveBeenCalled());

  expect((await readExport(sharing.printPdf.mock.calls[0][0])).text.trim()).toBe('Passport');
});
