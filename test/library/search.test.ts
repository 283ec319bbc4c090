import fc from 'fast-check';

import { getPage, updatePage } from '@/db/pages';
import { PRESET_VAULT_IDS } from '@/model/vault';
import { foldQuery, foldText } from '@/rules/text/foldText';

import { addDocument } from '../support/addDocument';
import { foundTitles, search } from '../support/library';
import { openTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp({ pro: true });
  app.processingStore.getState().hold();
});

async function setPageText(pageId: string, ocrText: string): Promise<void> {
  const page = await getPage(app.db, pageId);
  await app.db.write((transaction) => updatePage(transaction, { ...page!, ocrText }));
}

test('a result names the first page that matches, with the words around the match', async () => {
  const { pageIds } = await addDocument(app, { texts: ['Cover', 'At Café Noir', 'Another café'] });

  expect(await search(app, 'cafe')).toMatchObject([
    { pageId: pageIds[1], pageNumber: 2, inText: { before: 'At ', match: 'Café', after: ' Noir' } },
  ]);
});

test('part of a title is found', async () => {
  await addDocument(app, { title: 'Hauptstraße 5' });

  expect(await search(app, 'STRASSE')).toMatchObject([
    { inTitle: { match: 'straße' }, pageId: null },
  ]);
});

test('a renamed document is found by its new title only', async () => {
  const { id } = await addDocument(app, { title: 'Boiler' });

  await app.libraryStore.getState().renameDocument(id, 'Furnace');

  expect(await foundTitles(app, 'furn')).toEqual(['Furnace']);
  expect(await foundTitles(app, 'boil')).toEqual([]);
});

test('a document is found by the current name of its tag', async () => {
  const { createTag, renameTag } = app.libraryStore.getState();
  const tag = await createTag('Steuer');
  await addDocument(app, { tagIds: [tag.id] });

  await renameTag(tag.id, 'Impôts');

  expect(await search(app, 'impot')).toMatchObject([{ inTag: { match: 'Impôt' } }]);
  expect(await search(app, 'steuer')).toEqual([]);
});

test.each(['q', 'iz', 'z', '敷', '敷金'])('the short query %j is found', async (query) => {
  await addDocument(app, { title: 'A', texts: ['敷金 Quiz'] });
  await addDocument(app, { title: 'B', texts: ['Nothing here'] });

  expect(await foundTitles(app, query)).toEqual(['A']);
});

test.each(['"', '"as is"', "'", '%', '5%', '_', '*', 'a*b', 'this OR that', 'NEAR(', 'x:y', '\\'])(
  '%s is searched for as plain text',
  async (query) => {
    await addDocument(app, { title: 'With', texts: [`before ${query} after`] });
    await addDocument(app, { title: 'Without', texts: ['as is this that 50 ab near x y'] });

    expect(await foundTitles(app, query)).toEqual(['With']);
  },
);

test.each(['', '  ', '\0', '\u0301', '\ud83d'])(
  'the empty query %j finds nothing',
  async (query) => {
    await addDocument(app);

    expect(await search(app, query)).toEqual([]);
  },
);

test('results come by vault and newest first, and a limit keeps the first of them', async () => {
  const { invoices, notes } = PRESET_VAULT_IDS;
  await addDocument(app, { title: 'Old note', vaultId: notes, createdAt: 1 });
  await addDocument(app, { title: 'Old invoice', vaultId: invoices, createdAt: 2 });
  await addDocument(app, { title: 'New note', vaultId: notes, createdAt: 4 });
  await addDocument(app, { title: 'New invoice', vaultId: invoices, createdAt: 3 });

  const results = await search(app, 'page', 3);

  expect(results.map(({ title }) => title)).toEqual(['New invoice', 'Old invoice', 'New note']);
});

describe('for any text', () => {
  const SEEDED = { seed: 7, numRuns: 150 };
  const LETTERS = [...'abeAEsSßéÉœяЯёعقدकम請求書한ガ7"\'%_*:(^\\😀'];
  const letter = fc.constantFrom(...LETTERS);
  const character = fc.oneof({ arbitrary: letter, weight: 4 }, fc.constantFrom(' ', '\n', '-'));
  const text = fc.string({ unit: character, maxLength: 30 });

  test('any stretch of it is found, however it is cased', async () => {
    const { pageIds } = await addDocument(app, { title: '.' });
    const stretch = fc.tuple(text, letter, text).map((parts) => parts.join(''));

    const property = fc.asyncProperty(text, stretch, text, async (before, query, after) => {
      await setPageText(pageIds[0], before + query + after);

      const results = await search(app, query.toUpperCase());

      expect(results).toMatchObject([{ inText: { match: expect.any(String) } }]);
    });
    await fc.assert(property, SEEDED);
  });

  test('the index answers as reading the page would', async () => {
    const { pageIds } = await addDocument(app, { title: '' });
    const shortQuery = fc.string({ unit: character, minLength: 1, maxLength: 3 });
    const anyQuery = fc.oneof(shortQuery, fc.string({ unit: 'binary' }));

    const property = fc.asyncProperty(text, anyQuery, async (pageText, query) => {
      await setPageText(pageIds[0], pageText);
      const term = foldQuery(query);

      const results = await search(app, query);

      expect(results.length > 0).toBe(term !== '' && foldText(pageText).includes(term));
    });
    await fc.assert(property, SEEDED);
  });
});
