import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAnnotatedPages } from '@/db/annotations';
import { listSignatures, putSignature } from '@/db/signatures';
import { putVault } from '@/db/vaults';
import type { Annotation, Signature } from '@/model/annotation';
import type { ScanDocument } from '@/model/document';
import { PRESET_VAULTS } from '@/model/vault';
import { INK_COLOURS } from '@/theme/marks';

import { addDocument } from '../support/addDocument';
import { annotate, penStroke, textBox, zigzagSignature } from '../support/marks';
import { layOutStage, touch } from '../support/screens/markScreens';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, type TestApp } from '../support/testApp';

/** On the stage: from the page's top left corner to its centre. */
const TO_THE_CENTRE = [12, 12, 222, 309];
const [VAULT] = PRESET_VAULTS;

let app: TestApp;
let document: ScanDocument;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
  document = await addDocument(app, { texts: ['One', 'Two'], vaultId: VAULT.id });
});

async function openAnnotate(): Promise<void> {
  await renderApp(app, `/annotate/${document.id}`);
  await layOutStage();
}

async function drawFirstStroke(): Promise<void> {
  await touch('finger', TO_THE_CENTRE);
  await screen.findByLabelText('Page with 1 mark');
}

/** Returns the stored marks of each page. */
async function save(): Promise<Annotation[][]> {
  await tap('Save');
  await screen.findByRole('tab', { name: 'Library' });
  return (await listAnnotatedPages(app.db, document.id)).map((page) => page.annotations);
}

async function addSignatures(count: number): Promise<Signature[]> {
  for (let createdAt = 0; createdAt < count; createdAt++) {
    await app.db.write((transaction) => putSignature(transaction, zigzagSignature(createdAt)));
  }
  return listSignatures(app.db);
}

test('a pen stroke is stored where it was drawn, in the chosen colour and width', async () => {
  await openAnnotate();

  await tap('Red', 'radio');
  await tap('Width: Medium');
  await drawFirstStroke();

  const stroke = {
    kind: 'ink',
    points: [0, 0, 0.5, 0.5],
    color: INK_COLOURS.Red,
    strokeWidth: 0.011,
  };
  expect(await save()).toMatchObject([[stroke], []]);
});

test('two fingers leave no stroke', async () => {
  await openAnnotate();

  await touch('finger', [100, 100, 150, 150, 200, 200], 2);
  await drawFirstStroke();

  expect(await save()).toMatchObject([[{ points: [0, 0, 0.5, 0.5] }], []]);
});

test('one Save keeps the marks of several pages', async () => {
  await openAnnotate();

  await drawFirstStroke();
  await tap('Next page');
  await tap('Highlight');
  await drawFirstStroke();

  expect(await save()).toMatchObject([[{ kind: 'ink' }], [{ kind: 'highlight' }]]);
});

test('Undo turns back to the page whose mark it takes away', async () => {
  await openAnnotate();
  await drawFirstStroke();
  await tap('Next page');

  await tap('Undo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Page with 0 marks')).toBeOnTheScreen();
});

test('Redo brings an undone mark back', async () => {
  await openAnnotate();
  await drawFirstStroke();
  await tap('Undo');

  await tap('Redo');

  expect(await screen.findByLabelText('Page with 1 mark')).toBeOnTheScreen();
});

test('typed text can be corrected before it is saved', async () => {
  await openAnnotate();
  await tap('Text');
  await typeInto('Your text', 'Piad');
  await tap('Done');

  await tap('Edit text');
  await typeInto('Your text', 'Paid');
  await tap('Done');

  expect(await save()).toMatchObject([[{ kind: 'text', text: 'Paid' }], []]);
});

test('a mark from an earlier visit can be selected and removed', async () => {
  await annotate(app, document, [penStroke([0.2, 0.5, 0.8, 0.5])]);
  await openAnnotate();

  await tap('Move');
  await touch('select', [222, 309]);
  await tap('Remove');

  expect(await save()).toEqual([[], []]);
});

test('a screen reader can select a mark and move it', async () => {
  await annotate(app, document, [textBox('Paid')]);
  await openAnnotate();

  for (const actionName of ['Select next mark', 'Move up']) {
    fireEvent(screen.getByLabelText(/^Page with/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  expect(await save()).toMatchObject([[{ rect: { x: 0.1, y: 0.45 } }], []]);
});

test('leaving with unsaved marks asks first, and keeps them if the answer is no', async () => {
  await openAnnotate();
  await drawFirstStroke();

  await tap('Close');
  await tap('Keep editing');

  expect(await screen.findByLabelText('Page with 1 mark')).toBeOnTheScreen();
});

test('unsaved marks are hidden while their vault is locked, and are back once it opens', async () => {
  await openAnnotate();
  await drawFirstStroke();

  await app.db.write((transaction) => putVault(transaction, { ...VAULT, locked: true }));
  await waitFor(() => expect(screen.queryByLabelText('Page with 1 mark')).not.toBeOnTheScreen());
  await tap('Unlock');

  expect(await screen.findByLabelText('Page with 1 mark')).toBeOnTheScreen();
});

test('a first signature is drawn on the pad, and lands on the page', async () => {
  await openAnnotate();

  await tap('Sign');
  await screen.findByLabelText('Signature pad');
  await touch('signature', [10, 40, 90, 10]);
  await tap('Save');

  expect(await screen.findByLabelText(/Selected: Signature/)).toBeOnTheScreen();
});

test('a fourth signature asks which one to replace', async () => {
  const [first, , third] = await addSignatures(3);
  await renderApp(app, '/signature');
  await screen.findByLabelText('Signature pad');

  await touch('signature', [10, 40, 90, 10]);
  await tap('Save');
  await tap('Replace signature 2');

  expect(await listSignatures(app.db)).toMatchObject([
    first,
    third,
    { strokes: [[10, 40, 90, 10]] },
  ]);
});

test('deleting a saved signature leaves it on the page', async () => {
  const [{ strokes }] = await addSignatures(1);
  await openAnnotate();
  await tap('Sign');
  await tap('Signature 1');

  await tap('Sign');
  await tap('Delete signature 1');
  await tap('Delete');
  await tap('Close');

  expect(await save()).toMatchObject([[{ signatureStrokes: strokes }], []]);
  expect(await listSignatures(app.db)).toEqual([]);
});
