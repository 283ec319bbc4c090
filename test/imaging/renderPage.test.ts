import { disposing } from '@/imaging/disposing';
import { decodeImage, encodeJpeg } from '@/imaging/images';
import { renderPage, renderPreview } from '@/imaging/renderPage';
import { FULL_FRAME } from '@/model/geometry';
import { FILTERS, type Filter, type PageRecipe } from '@/model/page';

import { loadSkia } from '../../dev/node/skia';
import { createFakeEdgeDetector } from '../fakes/edgeDetector';
import { photo, photograph, RIGHT_HALF, shadow, text, TEXT_AREA } from '../support/paperScenes';
import { difference, inspect } from '../support/scanScene';
import { watchSkia } from '../support/watchSkia';

const FIGURE = { x: 0.1, y: 0.65, w: 0.35, h: 0.25 };
const SCENE = {
  layers: [text(), photo(FIGURE), shadow(RIGHT_HALF)],
  size: { width: 300, height: 400 },
};

const recipe = (filter: Filter): PageRecipe => ({ corners: FULL_FRAME, rotation: 0, filter });

async function setUp() {
  const { skia, unreleased } = watchSkia(await loadSkia());
  const { bytes } = disposing((own) => encodeJpeg(own(photograph(skia, SCENE)), 95));
  return { skia, unreleased, bytes, imaging: { skia, edgeDetector: createFakeEdgeDetector(skia) } };
}

test.each([
  ['original', 'jpg'],
  ['enhanced', 'jpg'],
  ['bw', 'png'],
] as const)('a page under the %s filter is stored as a %s', async (filter, format) => {
  const { imaging, bytes } = await setUp();

  const { image } = await renderPage(imaging, bytes, recipe(filter));

  expect(image.format).toBe(format);
});

test('text is read from the same evenly lit page whatever the filter', async () => {
  const { imaging, bytes } = await setUp();

  const original = await renderPage(imaging, bytes, recipe('original'));
  const blackAndWhite = await renderPage(imaging, bytes, recipe('bw'));

  expect(blackAndWhite.evenlyLit).toEqual(original.image);
});

test('the thumbnail is 320 pixels long', async () => {
  const { imaging, bytes } = await setUp();

  const { thumbnail } = await renderPage(imaging, bytes, recipe('original'));

  expect(thumbnail).toMatchObject({ width: 240, height: 320 });
});

test.each(FILTERS)(
  'a smaller preview under the %s filter looks like the saved page',
  async (filter) => {
    const { skia, imaging, bytes } = await setUp();
    const { image } = await renderPage(imaging, bytes, recipe(filter));

    const [saved, preview] = disposing((own) => [
      inspect(own(decodeImage(skia, image.bytes))),
      inspect(own(renderPreview(imaging, own(decodeImage(skia, bytes)), recipe(filter), 320))),
    ]);

    expect(preview.height).toBe(320);
    expect(difference(preview.colour(TEXT_AREA), saved.colour(TEXT_AREA))).toBeLessThan(8);
    expect(difference(preview.colour(FIGURE), saved.colour(FIGURE))).toBeLessThan(8);
  },
);

test.each(FILTERS)('rendering under the %s filter releases every Skia object', async (filter) => {
  const { imaging, bytes, unreleased } = await setUp();

  await renderPage(imaging, bytes, recipe(filter));

  expect(unreleased()).toEqual([]);
});

test('a preview leaves only its own image to release', async () => {
  const { skia, imaging, bytes, unreleased } = await setUp();

  disposing((own) => renderPreview(imaging, own(decodeImage(skia, bytes)), recipe('bw'), 200));

  expect(unreleased()).toEqual(['Image']);
});

test('a render that fails midway releases every Skia object', async () => {
  const { imaging, bytes, unreleased } = await setUp();
  imaging.edgeDetector.removeShadows = () => {
    throw new Error('Out of memory');
  };

  await expect(renderPage(imaging, bytes, recipe('bw'))).rejects.toThrow('Out of memory');

  expect(unreleased()).toEqual([]);
});
