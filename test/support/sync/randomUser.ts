import { deleteTag, putTag } from '@/db/tags';
import { deleteVault } from '@/db/vaults';
import { PRESET_VAULT_IDS } from '@/model/vault';

import { DAY } from '../../fakes/clock';
import { addDocument } from '../addDocument';
import { libraryOf } from '../libraryOf';
import { restart, settle, type TestApp } from '../testApp';
import { addNote, edit, purge, replacePhoto, saveVault, sync } from './devices';

type Library = Awaited<ReturnType<typeof libraryOf>>;
export type Device = { app: TestApp; exchange(): Promise<void> };

/** Each title and note is a word that is used once, so a lost edit is a missing word. */
export function wordsOf({ title, pages }: Library['documents'][number]): string[] {
  return [title.split(' ')[0], ...pages[0].annotations.map(({ text }) => text!)];
}

/** Edits at random, suffers mishaps, and remembers the words that should still be there. */
export function createUser(random: () => number) {
  const pick = <T>(list: T[]): T => list[Math.floor(random() * list.length)];
  const wanted = new Set<string>();
  let written = 0;

  function newWord(): string {
    const word = `word${written++}`;
    wanted.add(word);
    return word;
  }

  function documentEdits(app: TestApp, { documents, vaults, tags }: Library) {
    if (documents.length < 3) return [() => addDocument(app, { title: newWord() })];
    const document = pick(documents.slice(0, 4));
    const { id, deletedAt } = document;
    return [
      () => addNote(app, id, newWord()),
      () => addNote(app, id, newWord()),
      () => replacePhoto(app, id),
      () => replacePhoto(app, id),
      () => edit(app, id, { vaultId: pick(vaults).id, tagIds: tags.map((tag) => tag.id) }),
      () => edit(app, id, { deletedAt: deletedAt ? null : app.services.clock.now() }),
      () => {
        wanted.delete(wordsOf(document)[0]);
        return edit(app, id, { title: newWord() });
      },
      () => {
        wordsOf(document).forEach((word) => wanted.delete(word));
        return purge(app, id);
      },
    ];
  }

  function libraryEdits(app: TestApp, { documents, vaults, tags }: Library) {
    const tag = { id: tags[0]?.id ?? app.services.newId(), name: `Tag ${written}`, color: 'red' };
    const own = vaults.find(({ preset }) => !preset);
    return [
      () => saveVault(app, { id: pick(vaults).id, locked: random() < 0.5 }),
      () => saveVault(app, { id: own?.id ?? app.services.newId(), name: `Vault ${written}` }),
      () => app.db.write((transaction) => putTag(transaction, tag)),
      () => app.db.write((transaction) => deleteTag(transaction, tag.id)),
      async () => {
        for (const { id, vaultId } of documents) {
          if (vaultId === own?.id) await edit(app, id, { vaultId: PRESET_VAULT_IDS.notes });
        }
        if (own) await app.db.write((transaction) => deleteVault(transaction, own.id));
      },
    ];
  }

  function mishaps(device: Device) {
    const { clock, syncStore } = device.app.services;
    return [
      async () => (device.app = await restart(device.app)),
      () => (syncStore.behaviour.callsUntilOutage = Math.floor(random() * 25)),
      () => clock.set(clock.now() + Math.round((random() - 0.5) * 4 * DAY)),
    ];
  }

  async function act(device: Device): Promise<void> {
    const library = await libraryOf(device.app);
    const edits = random() < 0.75 ? documentEdits : libraryEdits;
    await pick<() => unknown>(edits(device.app, library))();

    if (random() < 0.3) await pick<() => unknown>(mishaps(device))();
    await settle(device.app);
    if (random() < 0.5) await device.exchange();
    if (random() < 0.6) await sync(device.app);
    device.app.services.syncStore.behaviour.callsUntilOutage = Infinity;
  }

  return { pick, act, wanted };
}
