import fc from 'fast-check';

import { imageNamesOf, type Bundle, type DocumentContent } from '@/model/bundle';
import { MAX_TITLE_LENGTH } from '@/model/document';
import { ROTATIONS } from '@/model/geometry';
import { FILTERS } from '@/model/page';
import { PRESET_VAULTS } from '@/model/vault';
import { bundleOf, editedVersion } from '@/sync/versions';

/** Plain objects, as JSON gives them. */
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const few = (item, minLength = 0) => fc.array(item, { minLength, maxLength: 3 });

export const anyId = fc.uuid({ version: 4 });
const time = fc.integer({ min: 0, max: 5 });
const share = fc.double({ min: 0, max: 1, noNaN: true });
const text = fc.string({ unit: 'binary' });
const point = record({ x: share, y: share });
const box = record({ x: share, y: share, w: share, h: share });
const imageName = anyId.map((id) => `${id}.jpg`);

const annotation = record({
  id: anyId,
  kind: fc.constantFrom('highlight', 'ink', 'text', 'signature'),
  points: fc.option(few(share)),
  rect: fc.option(box),
  color: fc.constant('#000000'),
  strokeWidth: share,
  text: fc.option(text),
  signatureId: fc.option(anyId),
  signatureStrokes: fc.option(few(few(share))),
  createdAt: time,
});

const page = record({
  id: anyId,
  original: imageName,
  processed: fc.option(imageName),
  thumbnail: fc.option(imageName),
  corners: fc.tuple(point, point, point, point),
  rotation: fc.constantFrom(...ROTATIONS),
  filter: fc.constantFrom(...FILTERS),
  stage: fc.constantFrom('done', 'renderFailed', 'readFailed'),
  ocrText: text,
  ocrBlocks: few(record({ text, box, lang: fc.constant('en'), line: fc.nat() })),
  width: fc.nat(),
  height: fc.nat(),
  annotations: few(annotation),
});

const content = fc.constantFrom(...PRESET_VAULTS).chain((vault) =>
  record({
    kind: fc.constant('document'),
    pages: few(page, 1),
    entries: fc.constant([
      { id: vault.id, item: { kind: 'vault', fields: vault }, life: 0, revisions: {} },
    ]),
    document: record({
      // A character may take two places of the limit.
      title: fc.string({ unit: 'binary', maxLength: MAX_TITLE_LENGTH / 2, size: 'max' }),
      vaultId: fc.constant(vault.id),
      filedBy: fc.constantFrom('nobody', 'words', 'user'),
      tagIds: few(anyId),
      createdAt: time,
      updatedAt: time,
      ocrState: fc.constantFrom('done', 'failed'),
      deletedAt: fc.option(time, { freq: 2 }),
    }),
  }),
);

/** A document's bundle as a device sends it. Its times lie close together, so that ties occur. */
export const anyBundle: fc.Arbitrary<Bundle> = fc.tuple(anyId, content).map(([id, document]) => {
  const names = imageNamesOf(document as DocumentContent);
  const images = Object.fromEntries(
    names.map((name) => [name, { size: 1, checksum: 'a', sentIn: id }]),
  );
  return bundleOf({ version: editedVersion(id, undefined), images }, document as DocumentContent);
});
