import { openDatabase } from '@/db/Database';
import { listSignatures, putSignature, saveSignature } from '@/db/signatures';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { zigzagSignature } from '../support/marks';

async function openWithSignatures(count: number) {
  const db = await openDatabase(openNodeSqlite());
  const saved = Array.from({ length: count }, (_, createdAt) => zigzagSignature(createdAt));
  for (const signature of saved) {
    await db.write((transaction) => putSignature(transaction, signature));
  }
  return { db, saved };
}

test('a fourth signature is refused unless it replaces one', async () => {
  const { db } = await openWithSignatures(3);

  const saving = db.write((transaction) => saveSignature(transaction, zigzagSignature()));

  await expect(saving).rejects.toThrow('Choose one to replace.');
});

test('when sync has brought in five signatures, a new one replaces only the chosen one', async () => {
  const { db, saved } = await openWithSignatures(5);
  const [oldest, ...others] = saved;
  const drawn = zigzagSignature(99);

  await db.write((transaction) => saveSignature(transaction, drawn, oldest.id));

  expect(await listSignatures(db)).toEqual([...others, drawn]);
});
