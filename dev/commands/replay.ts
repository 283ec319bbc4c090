import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { LiveFrame } from '@/capture/live/LiveFrame';
import { createLiveScanner } from '@/capture/live/liveScanner';
import { disposing } from '@/imaging/disposing';
import { createEdgeDetector } from '@/imaging/EdgeDetector';
import { decodeImage, readRgba, sizeOf } from '@/imaging/images';
import type { SkiaApi } from '@/imaging/skia';
import { countOf } from '@/rules/plural';

import { loadEdgeModel } from '../node/edgeModel';
import { loadSkia } from '../node/skia';
import { liveFrameFromRgba } from '../shared/liveFrame';

const USAGE = 'Usage: npm run replay -- --out DIR FRAMES';
const FRAME_MS = 100;

async function readFrame(skia: SkiaApi, file: string): Promise<LiveFrame> {
  const bytes = await readFile(file);
  try {
    return disposing((own) => {
      const image = own(decodeImage(skia, bytes));
      return liveFrameFromRgba(readRgba(image), sizeOf(image));
    });
  } catch (cause) {
    throw new Error(`${file} is not a whole JPEG.`, { cause });
  }
}

async function main(): Promise<void> {
  const options = { out: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  if (!values.out || positionals.length !== 1) throw new Error(USAGE);

  const [folder] = positionals;
  const names = (await readdir(folder)).filter((name) => /\.jpe?g$/i.test(name)).sort();
  if (names.length === 0) throw new Error(`${folder} holds no JPEG frames.`);

  const skia = await loadSkia();
  const scanner = createLiveScanner(createEdgeDetector(skia, await loadEdgeModel()));
  const captures: number[] = [];
  for (const [index, name] of names.entries()) {
    const frame = await readFrame(skia, join(folder, name));
    const { sight } = await scanner.look(frame, index * FRAME_MS, 'batch');
    if (sight === 'ready') {
      scanner.noteCaptured();
      captures.push(index);
    }
  }

  await mkdir(values.out, { recursive: true });
  await writeFile(join(values.out, 'captures.json'), JSON.stringify(captures));
  console.log(`${countOf(captures.length, 'capture')} in ${countOf(names.length, 'frame')}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
