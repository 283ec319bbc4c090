import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDocument } from '@/db/documents';
import { PRESET_VAULT_IDS } from '@/model/vault';
import { MATCH_HIGHLIGHT } from '@/theme/libraryColours';

import { DAY } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { afterThisTest } from '../support/cleanUp';
import { renderApp, tap, typeInto } from '../support/screens/renderApp';
import { openTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
  app.processingStore.getState().hold();
});

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('check 2: a new install shows "No scans yet", a Scan button and no samples', async () => {
  await renderApp(app);

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  expect(await findButton('Scan a document')).toBeOnTheScreen();
  expect(await app.db.all('SELECT id FROM documents')).toEqual([]);
});

test('a card gives the title, pages, date, vault and tags', async () => {
  const tag = await app.libraryStore.getState().createTag('Home');
  await addDocument(app, { title: 'Lease', texts: ['One', 'Two'], tagIds: [tag.id] });

  await renderApp(app);

  expect(await findButton(/^Lease,/)).toHaveTextContent(/Lease2 pages · 1\d Mar 2027NotesHome/);
});

test('a free user’s card says when it is about to be hidden', async () => {
  await addDocument(app, { createdAt: app.services.clock.now() - 6.5 * DAY });

  await renderApp(app);

  expect(await screen.findByText('Hidden in 1 day without Pro')).toBeOnTheScreen();
});

test('a free user is told that hidden documents are kept', async () => {
  await addDocument(app, { createdAt: app.services.clock.now() - 8 * DAY });

  await renderApp(app);

  expect(await screen.findByText('1 older document is hidden, but kept safe.')).toBeOnTheScreen();
});

test('a chip narrows the list to its vault', async () => {
  await addDocument(app, { title: 'Gas bill', vaultId: PRESET_VAULT_IDS.invoices });
  await addDocument(app, { title: 'Poem' });
  await renderApp(app);
  await screen.findByText('Poem');

  await tap('Invoices vault');

  await waitFor(() => expect(screen.queryAllByText('Poem').length).toBe(0));
  expect(screen.getByText('Gas bill')).toBeOnTheScreen();
});

test('a long press leads to a new tag on the card', async () => {
  await addDocument(app, { title: 'Lease' });
  await renderApp(app);

  fireEvent(await findButton(/^Lease,/), 'longPress');
  await tap('Tags');
  await tap('New tag');
  await typeInto('Name', 'Flat');
  await tap('Save');
  await screen.findByRole('checkbox', { name: 'Flat', checked: true });
  await tap('Close');

  expect(await findButton(/^Lease,.*Flat$/)).toBeOnTheScreen();
});

test('Undo brings a deleted document back', async () => {
  await addDocument(app, { title: 'Lease' });
  await renderApp(app);
  await tap('Actions for Lease');
  await tap('Delete');
  await screen.findByText('No scans yet');

  await tap('Undo');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
});

test('Undo is no longer offered once the document is deleted for good', async () => {
  await addDocument(app, { title: 'Lease' });
  await renderApp(app);
  await tap('Actions for Lease');
  await tap('Delete');
  await findButton('Undo');

  router.navigate('/trash');
  await tap('Delete now');
  await tap('Delete');

  await screen.findByText('Nothing in the Trash');
  expect(screen.queryAllByText('Undo').length).toBe(0);
});

describe('with two documents selected', () => {
  let chosenIds: string[];

  beforeEach(async () => {
    const lease = await addDocument(app, { title: 'Lease' });
    const annex = await addDocument(app, { title: 'Annex' });
    chosenIds = [lease.id, annex.id];
    await renderApp(app);
    await tap('Select');
    await tap(/^Lease,/, 'checkbox');
    await tap(/^Annex,/, 'checkbox');
  });

  test('Move takes both', async () => {
    await tap('Move');
    await tap('Contracts');

    expect(await findButton(/^Lease,.*Contracts/)).toBeOnTheScreen();
    expect(await findButton(/^Annex,.*Contracts/)).toBeOnTheScreen();
  });

  test('Share takes both, in the order they were chosen', async () => {
    const navigate = jest.spyOn(router, 'navigate').mockImplementation(() => {});
    afterThisTest(() => navigate.mockRestore());

    await tap('Share');

    const params = { ids: chosenIds.join() };
    expect(navigate).toHaveBeenCalledWith({ pathname: '/share', params });
  });
});

describe('Search', () => {
  beforeEach(async () => {
    await addDocument(app, { title: 'Lease', texts: ['Cover', 'Above Café Noir', 'End'] });
    await renderApp(app);
    await tap('Search your scans');
    await typeInto('Search', 'cafe');
  });

  test('highlights the match, under the name of its vault', async () => {
    expect(await screen.findByText('Café')).toHaveStyle(MATCH_HIGHLIGHT);
    expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
  });

  test('opens a result at the matching page', async () => {
    await tap(/^Lease,.*Café/);

    expect(await screen.findByText('Page 2 of 3')).toBeOnTheScreen();
  });
});

describe('a document in the Trash', () => {
  let id: string;
  beforeEach(async () => {
    ({ id } = await addDocument(app, { title: 'Lease', deletedAt: app.services.clock.now() }));
  });

  test('can be restored', async () => {
    await renderApp(app, '/trash');
    await screen.findByText('30 days left');

    await tap('Restore');

    await screen.findByText('Nothing in the Trash');
    expect(await getDocument(app.db, id)).toMatchObject({ deletedAt: null });
  });

  test('can be deleted now, after a question', async () => {
    await renderApp(app, '/trash');

    await tap('Delete now');
    await tap('Delete');

    await screen.findByText('Nothing in the Trash');
    expect(await getDocument(app.db, id)).toBeNull();
  });

  test('is pointed out in the Library when the clock jumps past its days', async () => {
    await renderApp(app);

    await act(async () => app.services.clock.advance(365 * DAY));

    expect(await screen.findByText(/1 document in the Trash will soon be/)).toBeOnTheScreen();
  });
});
