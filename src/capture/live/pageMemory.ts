import { compareInk } from '../ink/compareInk';
import { upsideDown, type InkMap } from '../ink/inkMap';

/** Knows a photographed page when it sees it again. */
export interface PageMemory {
  /**
   * A frame has time for one comparison, so the ways the page may look are tried in turn. The
   * answer is "unsure" until all of them have failed since the page in view came to rest.
   */
  recognise(ink: InkMap, stillSince: number): 'same' | 'unsure' | 'other';
  /** Takes this as how the page looks by now, so that a drifting view never adds up to a new page. */
  follow(ink: InkMap): void;
}

export function rememberPage(photographed: InkMap): PageMemory {
  // These are always kept, because following can go astray with a bad outline.
  const originals = [photographed, upsideDown(photographed)];
  let looks = originals;
  let search = { stillSince: 0, misses: 0 };

  return {
    follow(ink) {
      looks = [ink, ...originals];
    },

    recognise(ink, stillSince) {
      const [look, ...others] = looks;
      const isMatch = compareInk(look, ink) !== 'different';
      if (isMatch || stillSince !== search.stillSince) search = { stillSince, misses: 0 };
      if (isMatch) return 'same';

      looks = [...others, look];
      search.misses++;
      return search.misses < looks.length ? 'unsure' : 'other';
    },
  };
}
