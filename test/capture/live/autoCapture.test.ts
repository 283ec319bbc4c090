import { startingAt } from '@/rules/geometry/corners';

import { startFilm } from '../../support/live/film';
import { lyingOn, ON_DESK, type Scene } from '../../support/live/scenes';
import { blankSheet, LETTERS, sparseSheet, squared, typedSheet } from '../../support/live/sheets';

const first: Scene = { sheet: typedSheet(1) };
const second: Scene = { sheet: typedSheet(2) };
const hand: Scene['hand'] = { skin: [190, 140, 110], reach: 0.6, width: 0.25 };
const thumb: Scene['hand'] = { ...hand, reach: 0.1, width: 0.08 };

async function filmAfterCapturing(scene: Scene) {
  const film = startFilm();
  await film.show(scene);
  expect(film.captureTimes()).toHaveLength(1);
  return film;
}

describe('when it fires', () => {
  test('a page is captured once it has lain still for 300 ms, and not again', async () => {
    const film = startFilm();

    await film.show(first, 15);

    expect(film.captureTimes()).toEqual([300]);
    expect(film.sight()).toBe('captured');
  });

  test('without batch it leaves more time to aim', async () => {
    const film = startFilm('single');

    await film.show(first, 8);

    expect(film.captureTimes()).toEqual([700]);
  });

  test('it waits while the phone sweeps over the page', async () => {
    const film = startFilm();

    for (const x of [0.02, 0.06, 0.1, 0.14, 0.18, 0.22]) {
      await film.show({ ...first, corners: lyingOn({ x, y: 0.1, w: 0.7, h: 0.75 }) }, 1);
    }

    expect(film.captureTimes()).toEqual([]);
    expect(film.sight()).toBe('moving');
  });

  test('it waits for the focus, and then for stillness', async () => {
    const film = startFilm();

    await film.show({ ...first, blur: { across: 5, down: 5 } }, 5);
    await film.show(first);

    expect(film.captureTimes()).toEqual([800]);
  });

  test('it waits for a resting hand to leave', async () => {
    const film = startFilm();

    await film.show({ ...first, hand }, 5);
    await film.show(first);

    expect(film.captureTimes()).toEqual([800]);
  });

  test('a page that runs off the frame is captured only if the hint is ignored', async () => {
    const film = startFilm();
    const cutOff = { ...first, corners: lyingOn({ x: -0.05, y: 0.1, w: 0.74, h: 0.78 }) };

    await film.show(cutOff, 15);
    expect(film.sight()).toBe('cutOff');
    await film.show(cutOff, 1);

    expect(film.captureTimes()).toEqual([1500]);
  });
});

describe('a new page', () => {
  test.each([
    ['a sheet', ON_DESK, LETTERS.body],
    ['a card', lyingOn({ x: 0.15, y: 0.35, w: 0.7, h: 0.33 }), LETTERS.card],
    ['a receipt', lyingOn({ x: 0.32, y: 0.04, w: 0.36, h: 0.9 }), LETTERS.receipt],
    ['a page that fills the frame', lyingOn({ x: -0.08, y: -0.05, w: 1.16, h: 1.1 }), LETTERS.body],
  ])('%s is told from a look-alike in the same place', async (_, corners, letter) => {
    const film = await filmAfterCapturing({ sheet: typedSheet(1, letter), corners });

    await film.show({ sheet: typedSheet(2, letter), corners });

    expect(film.captureTimes()).toHaveLength(2);
  });

  test('sparse pages that differ only in their heading are each captured', async () => {
    const film = startFilm();

    for (const seed of [1, 2, 3, 4]) await film.show({ sheet: sparseSheet(seed) });

    expect(film.captureTimes()).toHaveLength(4);
  });

  test('pages of squared paper are told apart by what is written on them', async () => {
    const film = await filmAfterCapturing({ sheet: squared(sparseSheet(1)) });

    await film.show({ sheet: squared(sparseSheet(2)) });

    expect(film.captureTimes()).toHaveLength(2);
  });

  test('a page that is uncovered bit by bit, with no hand in view, is captured', async () => {
    const film = await filmAfterCapturing(first);
    const { ink } = second.sheet;

    for (let eighths = 1; eighths < 8; eighths++) {
      const sheet = typedSheet(1);
      sheet.ink.set(ink.subarray(0, (ink.length * eighths) / 8));
      await film.show({ sheet }, 1);
    }
    await film.show(second);

    expect(film.captureTimes()).toHaveLength(2);
    expect(film.captureTimes()[1]).toBeGreaterThanOrEqual(1200);
  });

  test('a blank page after a printed one is captured', async () => {
    const film = await filmAfterCapturing(first);

    await film.show({ sheet: blankSheet() });

    expect(film.captureTimes()).toHaveLength(2);
  });

  test('a second blank page is offered rather than skipped in silence', async () => {
    const blank = { sheet: blankSheet() };
    const film = await filmAfterCapturing(blank);

    await film.show({ ...blank, hand }, 1);
    await film.show(blank);

    expect(film.sight()).toBe('samePage');
  });
});

describe('the same page', () => {
  test.each([
    ['lies as it did', ON_DESK],
    ['has been pushed aside', lyingOn({ x: 0.25, y: 0.2, w: 0.66, h: 0.7 })],
    ['is upside down', startingAt(ON_DESK, 2)],
  ])('after a hand has passed, a page that %s is offered, not captured', async (_, corners) => {
    const film = await filmAfterCapturing(first);

    await film.show({ ...first, hand }, 1);
    await film.show({ ...first, corners });

    expect(film.captureTimes()).toHaveLength(1);
    expect(film.sight()).toBe('samePage');
  });

  test('looking away and back does not capture it again', async () => {
    const film = await filmAfterCapturing(first);

    await film.losePage(first);
    await film.show(first);

    expect(film.captureTimes()).toHaveLength(1);
  });

  test.each<[string, Partial<Scene>]>([
    ['a thumb comes to hold its margin', { hand: thumb }],
    ['a hard shadow falls across it', { shadow: 0.5 }],
    ['the light dims', { light: [0.5, 0.5, 0.5] }],
  ])('a sparse page is not captured again when %s', async (_, change) => {
    const page = { sheet: sparseSheet(1) };
    const film = await filmAfterCapturing(page);

    await film.show({ ...page, ...change });

    expect(film.captureTimes()).toHaveLength(1);
    expect(film.sight()).toBe('captured');
  });

  test('drifting over a page that fills the frame does not capture it again', async () => {
    const at = (x: number) => ({ ...first, corners: lyingOn({ x, y: -0.05, w: 1.25, h: 1.1 }) });
    const film = await filmAfterCapturing(at(-0.05));

    for (let x = -0.06; x > -0.15; x -= 0.01) await film.show(at(x), 1);
    await film.show(at(-0.15));

    expect(film.captureTimes()).toHaveLength(1);
  });

  test('a page taken with the shutter is not captured as well', async () => {
    const film = startFilm();
    await film.show(first, 1);

    film.scanner.noteCaptured();
    await film.show(first);

    expect(film.captureTimes()).toEqual([]);
  });

  test('a page whose photo was dropped is offered, not captured over and over', async () => {
    const film = await filmAfterCapturing(first);

    film.scanner.noteDropped();
    await film.show(first);

    expect(film.captureTimes()).toHaveLength(1);
    expect(film.sight()).toBe('dropped');
  });
});
