import { v5 as deriveId } from 'uuid';

import { getDocument } from '@/db/documents';
import type { Files } from '@/services/Files';

import { libraryOf } from '../support/libraryOf';
import { seededRandom } from '../support/seededRandom';
import { openDevice, sync } from '../support/sync/devices';
import { createLaggingRemote } from '../support/sync/laggingRemote';
import { createMemoryFiles } from '../support/sync/memoryFiles';
import { createUser, wordsOf, type Device } from '../support/sync/randomUser';

const SEEDS = [1, 12];
const STEPS = 160;
const ROUNDS_TO_SETTLE = 6;

async function openThreeDevices(cloud: Files): Promise<Device[]> {
  let count = 0;
  const newId = () => deriveId(String(count++), deriveId.URL);

  const devices: Device[] = [];
  while (devices.length < 3) {
    const { files: remote, exchange } = createLaggingRemote(cloud);
    const disk = new Map();
    const files = createMemoryFiles(disk, 'scans');
    const cache = createMemoryFiles(disk, 'cache');
    devices.push({ app: await openDevice(remote, { files, cache, newId }), exchange });
  }
  return devices;
}

/** Syncs each device in turn, and tells how it went for each. */
async function syncRound(devices: Device[]) {
  const outcomes = [];
  for (const { app, exchange } of devices) {
    const { transfers } = app.services.syncStore;
    transfers.splice(0);
    await exchange();
    await sync(app);
    await exchange();
    const { status, problems } = app.syncStatusStore.getState();
    outcomes.push({ status, problems, transfers });
  }
  return outcomes;
}

/** The visible folder, as each file's checksum by its path. */
async function pdfsIn(cloud: Files) {
  const pdfs = {};
  for (const path of await cloud.list('Flatleaf')) pdfs[path] = await cloud.checksum(path);
  return pdfs;
}

/** Each device writes its own PDF of a document, and any device's latest will do. */
async function pdfsWantedBy(devices: Device[]) {
  const { documents, vaults } = await libraryOf(devices[0].app);
  const openVaultIds = vaults.filter(({ locked }) => !locked).map(({ id }) => id);

  const wanted = {};
  for (const { id, title, vaultId, deletedAt } of documents) {
    if (deletedAt !== null || !openVaultIds.includes(vaultId)) continue;
    const checksums = await Promise.all(
      devices.map(async ({ app }) =>
        app.services.files.checksum((await getDocument(app.db, id)).pdfPath),
      ),
    );
    wanted[`Flatleaf/${title} [${id.slice(0, 8)}].pdf`] = expect.stringMatching(
      checksums.join('|'),
    );
  }
  return wanted;
}

test.each(SEEDS)(
  'after random edits and mishaps, three devices come to rest alike with no edit lost (seed %i)',
  async (seed) => {
    const cloud = createMemoryFiles(new Map(), 'cloud');
    const devices = await openThreeDevices(cloud);
    const user = createUser(seededRandom(seed));

    for (let step = 0; step < STEPS; step++) await user.act(user.pick(devices));
    for (let round = 0; round < ROUNDS_TO_SETTLE; round++) await syncRound(devices);

    const [first, ...others] = await Promise.all(devices.map(({ app }) => libraryOf(app)));
    const kept = first.documents.flatMap(wordsOf);
    const quiet = { status: 'synced', problems: [], transfers: [] };
    expect(await syncRound(devices)).toEqual([quiet, quiet, quiet]);
    expect(others).toEqual([first, first]);
    expect([...user.wanted].filter((word) => !kept.includes(word))).toEqual([]);
    expect(await pdfsIn(cloud)).toEqual(await pdfsWantedBy(devices));
  },
);
