import { disposing } from '@/imaging/disposing';
import { paintImage, readRgba, resizeImage } from '@/imaging/images';

import { loadSkia } from '../../dev/node/skia';

test('fine stripes shrink to an even grey instead of aliasing', async () => {
  const skia = await loadSkia();

  const pixels = disposing((own) => {
    const stripes = paintImage(skia, { width: 352, height: 352 }, (canvas) => {
      canvas.clear(skia.Color('white'));
      const black = own(skia.Paint());
      for (let x = 0; x < 352; x += 4) canvas.drawRect(skia.XYWHRect(x, 0, 1, 352), black);
    });
    return readRgba(own(resizeImage(skia, own(stripes), { width: 32, height: 32 })));
  });

  const reds = pixels.filter((_, index) => index % 4 === 0);
  expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(4);
});
