import fc from 'fast-check';

import { imageNamesOf } from '@/model/bundle';
import { parseBundle } from '@/sync/cloud/parseBundle';

import { anyBundle, anyId } from '../../support/sync/anyBundle';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const DOCUMENT_ID = '11111111-1111-4111-8111-111111111111';

/** Every field and list item, at any depth. */
function placesIn(parent: unknown): { parent: object; key: string }[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(parent).flatMap(([key, value]) => [{ parent, key }, ...placesIn(value)]);
}

test('any bundle is read back as it was written', () => {
  fc.assert(
    fc.property(anyBundle, (bundle) => {
      expect(parseBundle(JSON.stringify(bundle), DOCUMENT_ID, bundle.version.id)).toEqual(bundle);
    }),
  );
});

test('a bundle is damaged wherever it is cut off', () => {
  fc.assert(
    fc.property(anyBundle, fc.nat(), (bundle, place) => {
      const json = JSON.stringify(bundle);
      const start = json.slice(0, place % json.length);

      expect(parseBundle(start, DOCUMENT_ID, bundle.version.id)).toBe('damaged');
    }),
  );
});

test('a bundle under the name of another version is damaged', () => {
  fc.assert(
    fc.property(anyBundle, anyId, (bundle, otherId) => {
      fc.pre(otherId !== bundle.version.id);

      expect(parseBundle(JSON.stringify(bundle), DOCUMENT_ID, otherId)).toBe('damaged');
    }),
  );
});

test('whatever one field is changed to, an accepted bundle names only its own listed images', () => {
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    anyId.map((id) => `${id}.png`),
    anyId.map((id) => `../${id}.jpg`),
  );

  fc.assert(
    fc.property(anyBundle, fc.nat(), anyValue, (bundle, place, value) => {
      const changed = JSON.parse(JSON.stringify(bundle));
      const places = placesIn(changed);
      const { parent, key } = places[place % places.length];
      parent[key] = value;

      const parsed = parseBundle(JSON.stringify(changed), DOCUMENT_ID, bundle.version.id);

      fc.pre(typeof parsed !== 'string');
      expect(Object.keys(bundle.images)).toEqual(
        expect.arrayContaining(imageNamesOf(parsed.content)),
      );
    }),
  );
});
