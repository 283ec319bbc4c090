import type { Sight } from './autoCapture';

export const HINTS: Record<Sight, string> = {
  noPage: 'Point at a page',
  tooDark: 'Too dark. Add some light',
  tooFar: 'Move closer',
  cutOff: 'Show the whole page',
  hand: 'Move your hand away',
  blurred: 'Not sharp. Tap to focus',
  moving: 'Hold still',
  ready: 'Ready',
  captured: 'Got it. Turn the page',
  samePage: 'Same page? Tap to add',
  dropped: 'Tap to add this page',
};

/** A sight must last this long to become the hint, so that hints do not flicker. */
const SETTLE_MS = 300;
/** Hands, blur and glimpses of the last page are part of turning it, so they must last longer. */
const OWN_SETTLE_MS: Partial<Record<Sight, number>> = {
  hand: 1000,
  blurred: 1000,
  samePage: 600,
  captured: 0,
};
/** When sights keep changing for this long, the phone is on the move. */
const UNSETTLED_MS = 1200;

/** Picks what to tell the user from a sight that may change with every frame. */
export function createHintCalmer(onChange: (hint: Sight) => void) {
  let hint: Sight = 'noPage';
  let hintLastSeen: number | null = null;
  let latest: { sight: Sight; since: number } | null = null;

  return (sight: Sight, time: number): void => {
    if (sight !== latest?.sight) latest = { sight, since: time };
    if (sight === hint || hintLastSeen === null) hintLastSeen = time;

    const hasSettled = time - latest.since >= (OWN_SETTLE_MS[sight] ?? SETTLE_MS);
    const fallback = time - hintLastSeen >= UNSETTLED_MS ? 'moving' : hint;
    const next = hasSettled ? sight : fallback;
    if (next === hint) return;
    hint = next;
    hintLastSeen = time;
    onChange(hint);
  };
}
