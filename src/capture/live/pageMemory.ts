import { compareInk } from './compareInk';
import { upsideDown, type InkMap } from './inkMap';

/** Knows a photographed page when it sees it again. */
export interface PageMemory {
  /** After "unsure", the next frame gets a definite answer. */
  recognise(ink: InkMap): 'same' | 'unsure' | 'other';
  /** Takes this as how the page looks by now, so that a drifting view never adds up to a new page. */
  follow(ink: InkMap): void;
}

function isSamePage(one: InkMap, other: InkMap): boolean {
  return (
    compareInk(one, other) !== 'different' || compareInk(upsideDown(one), other) !== 'different'
  );
}

export function rememberPage(photographed: InkMap): PageMemory {
  let remembered = photographed;

  return {
    follow: (ink) => void (remembered = ink),

    recognise(ink) {
      if (isSamePage(remembered, ink)) return 'same';
      if (remembered === photographed) return 'other';
      // Following may have gone astray with a bad outline, so the photographed page has the last word.
      remembered = photographed;
      return 'unsure';
    },
  };
}
