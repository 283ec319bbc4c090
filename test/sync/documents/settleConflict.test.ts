import fc from 'fast-check';

import { bundleSchema } from '@/model/bundle';
import { settleConflict } from '@/sync/documents/settleConflict';

import { anyBundle } from '../../support/sync/anyBundle';

fc.configureGlobal({ seed: 1 });

const anyRivals = fc
  .tuple(anyBundle, anyBundle)
  .filter(([one, other]) => one.version.id !== other.version.id);

test('both devices settle any conflict alike', () => {
  fc.assert(
    fc.property(anyRivals, ([ours, theirs]) => {
      expect(settleConflict(ours, theirs)).toEqual(settleConflict(theirs, ours));
    }),
  );
});

test('the loser of any conflict becomes a copy that other devices accept', () => {
  fc.assert(
    fc.property(anyRivals, ([ours, theirs]) => {
      const { copy } = settleConflict(ours, theirs);

      expect(bundleSchema.parse(copy.bundle)).toEqual(copy.bundle);
    }),
  );
});
