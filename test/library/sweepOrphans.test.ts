import { deleteDocument } from '@/db/documents';
import { markFolderToSweep } from '@/db/storedFiles';

import { addDocument } from '../support/addDocument';
import { fileFaults, NO_FILE_FAULTS } from '../support/fileFaults';
import { openTestApp, restart, settle } from '../support/testApp';

test('launch removes the files of a document whose row is gone, and no others', async () => {
  const app = await openTestApp();
  await addDocument(app);
  const { id } = await addDocument(app);
  await settle(app);
  await app.db.write((transaction) => deleteDocument(transaction, id));

  const restarted = await restart(app);

  expect(await fileFaults(restarted)).toEqual(NO_FILE_FAULTS);
});

test('launch does not look in the folders of documents that have not changed', async () => {
  const app = await openTestApp();
  await addDocument(app);
  await settle(app);
  const swept = await restart(app);
  const list = jest.spyOn(app.services.files, 'list');

  await restart(swept);

  expect(list).not.toHaveBeenCalled();
});

test('a long backlog of folders is shared out over several launches', async () => {
  const app = await openTestApp();
  await app.db.write(async (transaction) => {
    for (let count = 0; count < 100; count++) {
      await markFolderToSweep(transaction, app.services.newId());
    }
  });

  const restarted = await restart(app);

  expect(await restarted.db.all('SELECT * FROM foldersToSweep')).toHaveLength(60);
});

test('launch removes every file when the library is empty', async () => {
  const app = await openTestApp();
  await app.services.files.write('documents/erased/page.jpg', Uint8Array.of(1));

  await restart(app);

  expect(await app.services.files.list('')).toEqual([]);
});
