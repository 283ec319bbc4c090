import { countByTag, countByVault, countDocuments, inPlace } from '@/db/places';
import { select, sql } from '@/db/sql';
import { PRESET_VAULT_IDS } from '@/model/vault';
import { daysUntilHidden, placeOf } from '@/rules/visibility';

import { DAY, HOUR } from '../fakes/clock';
import { addDocument } from '../support/addDocument';
import { foundTitles, listedTitles, setVaultLock, visibilityOf } from '../support/library';
import { openTestApp } from '../support/testApp';

const { ids, notes } = PRESET_VAULT_IDS;

test('queries put every document in the same place as the rule does', async () => {
  const app = await openTestApp();
  await setVaultLock(app, ids);
  const visibility = visibilityOf(app);
  const documents = [];
  for (const vaultId of [ids, notes]) {
    for (const createdAt of [visibility.historyStart - 1, visibility.historyStart]) {
      for (const deletedAt of [null, app.services.clock.now()]) {
        documents.push(await addDocument(app, { vaultId, createdAt, deletedAt }));
      }
    }
  }

  for (const place of ['library', 'trash', 'pastHistory'] as const) {
    const query = sql`SELECT id FROM documents WHERE ${inPlace(place, visibility)} ORDER BY rowid`;
    const byRule = documents.filter((document) => placeOf(document, visibility) === place);
    expect(byRule).not.toEqual([]);
    expect(await select(app.db, query)).toEqual(byRule.map(({ id }) => ({ id })));
  }
});

test('a free user’s document leaves lists and search after seven days, and is kept', async () => {
  const app = await openTestApp();
  await addDocument(app, { title: 'Gas bill' });

  app.services.clock.advance(7 * DAY + 1);

  expect(await listedTitles(app)).toEqual([]);
  expect(await foundTitles(app, 'gas')).toEqual([]);
  expect(await countDocuments(app.db, visibilityOf(app), 'pastHistory')).toBe(1);
});

test('Pro shows a document of any age', async () => {
  const app = await openTestApp({ pro: true });
  await addDocument(app, { title: 'Deed', createdAt: 0 });

  expect(await listedTitles(app)).toEqual(['Deed']);
});

test('a document from a clock that ran ahead is still shown', async () => {
  const app = await openTestApp();
  await addDocument(app, { title: 'Early', createdAt: app.services.clock.now() + 400 * DAY });

  expect(await listedTitles(app)).toEqual(['Early']);
});

test('no count includes a locked vault', async () => {
  const app = await openTestApp();
  const tag = await app.libraryStore.getState().createTag('Travel');
  await addDocument(app, { vaultId: ids, tagIds: [tag.id] });
  await addDocument(app, { vaultId: ids, createdAt: 0 });

  await setVaultLock(app, ids);

  expect(await countByVault(app.db, visibilityOf(app))).toEqual({});
  expect(await countByTag(app.db, visibilityOf(app))).toEqual({});
  expect(await countDocuments(app.db, visibilityOf(app), 'pastHistory')).toBe(0);
});

test.each([
  [3 * DAY, null],
  [2 * DAY, 2],
  [HOUR, 1],
])('with %i ms of history left, the warning is for %p days', (left, days) => {
  expect(daysUntilHidden(left, { readableVaultIds: [], historyStart: 0 })).toBe(days);
});
