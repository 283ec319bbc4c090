import isEqual from 'fast-deep-equal';

import { libraryItemSchema, type LibraryEntry, type LibraryItem } from '@/model/bundle';
import { PRESET_VAULTS } from '@/model/vault';

function fieldsOf(item: LibraryItem): Record<string, unknown> {
  return item.fields;
}

/** In one spelling, so that equal entries have equal JSON on every device. */
function entryOf(
  id: string,
  life: number,
  item: unknown,
  counts: Record<string, number> = {},
): LibraryEntry {
  const revisions = Object.fromEntries(Object.entries(counts).sort());
  return { id, item: libraryItemSchema.nullable().parse(item), life, revisions };
}

/** Every device starts from these, so an untouched preset never overrules a renamed or locked one. */
const PRESET_ENTRIES = PRESET_VAULTS.map((fields) =>
  entryOf(fields.id, 0, { kind: 'vault', fields }),
);

function byId(entries: LibraryEntry[]): Map<string, LibraryEntry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

function inOrder(entries: Map<string, LibraryEntry>): LibraryEntry[] {
  return [...entries.values()].sort((one, other) => (one.id < other.id ? -1 : 1));
}

function withItem(entry: LibraryEntry, item: LibraryItem | null, now: number): LibraryEntry {
  if (isEqual(entry.item, item)) return entry;
  if (!entry.item || !item) return entryOf(entry.id, entry.life + 1, item);

  const before = fieldsOf(entry.item);
  const revisions = { ...entry.revisions };
  for (const [field, value] of Object.entries(item.fields)) {
    if (isEqual(before[field], value)) continue;
    // A new lock counts on from the time, so that the removal of some earlier lock cannot outrank it.
    const isNewLock = field === 'locked' && value === true;
    revisions[field] = Math.max((revisions[field] ?? 0) + 1, isNewLock ? now : 0);
  }
  return entryOf(entry.id, entry.life, item, revisions);
}

/** Counts what the user has made, changed and deleted since the entries were stored. */
export function withLocalEdits(
  stored: LibraryEntry[],
  items: LibraryItem[],
  now: number,
): LibraryEntry[] {
  const asNew = items.map((item) => entryOf(item.fields.id, 0, item));
  const entries = byId([...asNew, ...PRESET_ENTRIES, ...stored]);
  const current = byId(asNew);
  return inOrder(entries).map((entry) => withItem(entry, current.get(entry.id)?.item ?? null, now));
}

function mergeEntry(ours: LibraryEntry, theirs: LibraryEntry): LibraryEntry {
  if (ours.life !== theirs.life) return ours.life > theirs.life ? ours : theirs;
  if (!ours.item || ours.item.kind !== theirs.item?.kind) return ours;

  const fields = { ...fieldsOf(ours.item) };
  const revisions = { ...ours.revisions };
  for (const [field, value] of Object.entries(theirs.item.fields)) {
    const lead = (theirs.revisions[field] ?? 0) - (ours.revisions[field] ?? 0);
    // Any rule that all devices share would break a tie. With this one a lock beats no lock.
    const winsTie = JSON.stringify(value) > JSON.stringify(fields[field]);
    if (lead > 0) revisions[field] = theirs.revisions[field];
    if (lead > 0 || (lead === 0 && winsTie)) fields[field] = value;
  }
  return entryOf(ours.id, ours.life, { kind: ours.item.kind, fields }, revisions);
}

/** Field by field, so a rename here and a lock there both survive. The order of merging is free. */
export function mergeEntries(ours: LibraryEntry[], theirs: LibraryEntry[]): LibraryEntry[] {
  const merged = byId(ours);
  for (const entry of theirs) {
    merged.set(entry.id, mergeEntry(merged.get(entry.id) ?? entry, entry));
  }
  return inOrder(merged);
}

export function changedEntries(before: LibraryEntry[], after: LibraryEntry[]): LibraryEntry[] {
  const earlier = byId(before);
  return after.filter((entry) => !isEqual(earlier.get(entry.id), entry));
}
