import type { Sight } from '@/capture/live/autoCapture';
import { createHintCalmer } from '@/capture/live/hints';

/** The hints that come of these sights, each of which lasts for so many frames of 100 ms. */
function hintsFor(...spells: [Sight, number][]): Sight[] {
  const hints: Sight[] = [];
  const calm = createHintCalmer((hint) => hints.push(hint));
  const sights = spells.flatMap(([sight, frames]) => Array<Sight>(frames).fill(sight));
  sights.forEach((sight, frame) => calm(sight, frame * 100));
  return hints;
}

test('a sight that lasts is hinted at once only', () => {
  expect(hintsFor(['tooFar', 30])).toEqual(['tooFar']);
});

test('a stray frame does not change the hint', () => {
  expect(hintsFor(['tooFar', 5], ['noPage', 1], ['tooFar', 5])).toEqual(['tooFar']);
});

test('a hand that turns the page is not mentioned', () => {
  expect(hintsFor(['captured', 5], ['hand', 7], ['moving', 3], ['captured', 5])).not.toContain(
    'hand',
  );
});

test('a hand that rests on the page is mentioned', () => {
  expect(hintsFor(['captured', 5], ['hand', 12])).toEqual(['captured', 'hand']);
});

test('when nothing lasts, an outdated hint gives way to "Hold still"', () => {
  const flicker = Array.from({ length: 14 }, (_, at): [Sight, number] => [
    at % 2 ? 'blurred' : 'noPage',
    1,
  ]);

  expect(hintsFor(['captured', 5], ...flicker)).toEqual(['captured', 'moving']);
});
