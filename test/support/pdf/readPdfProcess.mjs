// Reads a PDF from standard input, and prints what pdf.js finds in it. See readPdf.ts.
import { Buffer } from 'node:buffer';
import { buffer } from 'node:stream/consumers';

// pdf.js reports the optional packages that it could draw with. Nothing is drawn here.
console.log = () => {};
const { getDocument, ImageKind, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');

function toRgb({ kind, data, width, height }) {
  if (kind === ImageKind.RGB_24BPP) return Buffer.from(data);
  const rgb = Buffer.alloc(3 * width * height);
  const bytesPerRow = Math.ceil(width / 8);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    const isWhite = data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x & 7));
    if (isWhite) rgb.fill(255, 3 * pixel, 3 * pixel + 3);
  }
  return rgb;
}

async function readImages(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const painted = argsArray.filter((_, index) => fnArray[index] === OPS.paintImageXObject);
  return Promise.all(
    painted.map(async ([id]) => {
      const image = await new Promise((resolve) => page.objs.get(id, resolve));
      return { width: image.width, height: image.height, rgb: toRgb(image).toString('base64') };
    }),
  );
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items, styles } = await page.getTextContent();

  function toRun(item) {
    const [, , , , left, baseline] = item.transform;
    const top = height - baseline - styles[item.fontName].ascent * item.height;
    const box = {
      x: left / width,
      y: top / height,
      w: item.width / width,
      h: item.height / height,
    };
    return { text: item.str, box };
  }

  return {
    width,
    height,
    text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
    runs: items.filter((item) => item.str.trim() !== '').map(toRun),
    images: process.argv.includes('--images') ? await readImages(page) : [],
  };
}

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, stopAtErrors: true }).promise;
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  pages.push(await readPage(await pdf.getPage(number)));
}
const { info } = await pdf.getMetadata();
process.stdout.write(JSON.stringify({ pages, info }));
