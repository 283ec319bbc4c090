import fc from 'fast-check';

import type { LibraryEntry } from '@/model/bundle';
import { PRESET_VAULTS, type Vault } from '@/model/vault';
import { mergeEntries, withLocalEdits } from '@/sync/library/libraryEntries';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const HOME: Vault = {
  id: '11111111-1111-4111-8111-111111111111',
  name: 'Home',
  icon: 'home',
  preset: false,
  locked: false,
  sortOrder: 5,
};

/** Null changes delete the vault, and the next edit brings it back. */
interface Edit {
  changes: Partial<Vault> | null;
  time: number;
}

function itemsWith(vault: Vault | null) {
  const vaults = vault ? [...PRESET_VAULTS, vault] : PRESET_VAULTS;
  return vaults.map((fields) => ({ kind: 'vault' as const, fields }));
}

/** The entries of a device that began with Home, and then edited it by itself. */
function entriesAfter(edits: Edit[]): LibraryEntry[] {
  let vault = HOME;
  let entries = withLocalEdits([], itemsWith(vault), 0);
  for (const { changes, time } of edits) {
    vault = { ...vault, ...changes };
    entries = withLocalEdits(entries, itemsWith(changes && vault), time);
  }
  return entries;
}

const editsOf = (changes: fc.Arbitrary<Edit['changes']>) =>
  fc.array(fc.record({ changes, time: fc.nat(9) }), { minLength: 1, maxLength: 6 });
const renaming = fc.record({ name: fc.constantFrom('Home', 'Flat', 'Garden') });
const locking = fc.record({ locked: fc.boolean() });
const anyDevice = editsOf(fc.option(fc.oneof(renaming, locking))).map(entriesAfter);

test('two devices that take in each other’s vaults end up alike', () => {
  fc.assert(
    fc.property(anyDevice, anyDevice, (phone, tablet) => {
      expect(mergeEntries(phone, tablet)).toEqual(mergeEntries(tablet, phone));
    }),
  );
});

test('it does not matter which two of three devices merge first', () => {
  fc.assert(
    fc.property(anyDevice, anyDevice, anyDevice, (phone, tablet, spare) => {
      const phoneFirst = mergeEntries(mergeEntries(phone, tablet), spare);
      const spareFirst = mergeEntries(phone, mergeEntries(tablet, spare));

      expect(phoneFirst).toEqual(spareFirst);
    }),
  );
});

test('taking in the same vaults a second time changes nothing', () => {
  fc.assert(
    fc.property(anyDevice, anyDevice, (phone, tablet) => {
      const merged = mergeEntries(phone, tablet);

      expect(mergeEntries(merged, tablet)).toEqual(merged);
    }),
  );
});

test('renames on one device and changes of the lock on another all stand', () => {
  fc.assert(
    fc.property(editsOf(renaming), editsOf(locking), (renames, locks) => {
      const merged = mergeEntries(entriesAfter(renames), entriesAfter(locks));

      const { item } = merged.find(({ id }) => id === HOME.id);
      expect(item.fields).toEqual({ ...HOME, ...renames.at(-1).changes, ...locks.at(-1).changes });
    }),
  );
});
