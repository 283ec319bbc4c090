import { compressImage, SMALL_PAGE_BYTES } from '@/export/compressImage';
import { disposing } from '@/imaging/disposing';
import { encodeJpeg } from '@/imaging/images';

import { loadSkia, loadSkiaFonts } from '../../dev/node/skia';
import { printSheet } from '../support/marks';
import { A4_AT_200_DPI } from '../support/records';

test('a colour page full of small print shrinks to a fiftieth of 10 MB', async () => {
  const drawing = { skia: await loadSkia(), skiaFonts: await loadSkiaFonts() };
  const text = 'The tenant shall keep the premises in good repair. '.repeat(130);
  const image = disposing((own) =>
    encodeJpeg(own(printSheet(drawing, text, A4_AT_200_DPI, 0.017)), 85),
  );

  expect(compressImage(drawing.skia, image).bytes.length).toBeLessThanOrEqual(SMALL_PAGE_BYTES);
});
