import { isPrintedBox } from '@/imaging/edges/isPrintedBox';
import { probeSides } from '@/imaging/edges/probeSides';
import { paintImage } from '@/imaging/images';
import { rectangle } from '@/rules/geometry/corners';

import { loadSkia } from '../../../dev/node/skia';
import { fillBox } from '../../support/paint';

async function probeSquare({ outside, line, inside }) {
  const skia = await loadSkia();
  const photo = paintImage(skia, { width: 400, height: 400 }, (canvas) => {
    canvas.clear(skia.Color(outside));
    fillBox(skia, canvas, { x: 39, y: 39, w: 322, h: 322 }, line);
    fillBox(skia, canvas, { x: 41, y: 41, w: 318, h: 318 }, inside);
  });
  return probeSides(skia, photo, rectangle(0.1, 0.1, 0.9, 0.9));
}

test('a dark line with the same paper on both sides is a printed box', async () => {
  const sides = await probeSquare({ outside: '#ddd', line: '#555', inside: '#ddd' });

  expect(isPrintedBox(sides)).toBe(true);
});

test('the faint shadow of a sheet on a desk as white as itself is not a printed box', async () => {
  const sides = await probeSquare({ outside: '#ddd', line: '#c4c4c4', inside: '#ddd' });

  expect(isPrintedBox(sides)).toBe(false);
});

test('the deep shadow of a sheet on a greyer desk is not a printed box', async () => {
  const sides = await probeSquare({ outside: '#c8c8c8', line: '#555', inside: '#ddd' });

  expect(isPrintedBox(sides)).toBe(false);
});
