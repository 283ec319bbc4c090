import { getDocument } from '@/db/documents';
import { listSharedTagIds } from '@/db/tags';

import { addDocument } from '../support/addDocument';
import { openTestApp, type TestApp } from '../support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await openTestApp();
  app.processingStore.getState().hold();
});

function createTags(...names: string[]) {
  return Promise.all(names.map((name) => app.libraryStore.getState().createTag(name)));
}

test('a free user’s fourth tag needs Pro', async () => {
  await createTags('Tax', 'Home', 'Work');

  await expect(createTags('Car')).rejects.toMatchObject({ allowance: 'tags' });
});

test('new tags get different colours', async () => {
  const tags = await createTags('Tax', 'Home', 'Work');

  expect(new Set(tags.map((tag) => tag.color)).size).toBe(3);
});

test('a tag cannot take the name of another', async () => {
  const [, home] = await createTags('Tax', 'Home');

  const renaming = app.libraryStore.getState().renameTag(home.id, 'tax');

  await expect(renaming).rejects.toThrow('There is already a tag called “Tax”.');
});

test('tagging several documents leaves their other tags alone', async () => {
  const [tax, home] = await createTags('Tax', 'Home');
  const first = await addDocument(app, { tagIds: [home.id] });
  const second = await addDocument(app);

  await app.libraryStore.getState().setTagged([first.id, second.id], tax.id, true);

  expect(await listSharedTagIds(app.db, [first.id, second.id])).toEqual([tax.id]);
  expect((await getDocument(app.db, first.id))!.tagIds).toContain(home.id);
});

test('a tag can be taken off a document', async () => {
  const [tax, home] = await createTags('Tax', 'Home');
  const { id } = await addDocument(app, { tagIds: [tax.id, home.id] });

  await app.libraryStore.getState().setTagged([id], tax.id, false);

  expect(await getDocument(app.db, id)).toMatchObject({ tagIds: [home.id] });
});

test('a deleted tag comes off its documents, which stay', async () => {
  const [tax] = await createTags('Tax');
  const { id } = await addDocument(app, { tagIds: [tax.id], syncState: 'synced' });

  await app.libraryStore.getState().removeTag(tax.id);

  expect(await getDocument(app.db, id)).toMatchObject({ tagIds: [], syncState: 'local' });
});
