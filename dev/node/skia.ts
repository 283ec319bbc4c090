import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { SkiaApi } from '@/imaging/skia';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';

import { makeSkiaFonts } from '../shared/skiaFonts';

const FONT_FILE = join(__dirname, '../../assets/fonts/Inter-Regular.ttf');

let fonts: SkTypefaceFontProvider | undefined;
let skia: SkiaApi | undefined;

/** The API of react-native-skia, on the same global CanvasKit that its components draw with. */
export async function loadSkia(): Promise<SkiaApi> {
  globalThis.CanvasKit ??= await loadCanvasKit();
  skia ??= JsiSkApi(globalThis.CanvasKit);
  return skia;
}

export async function loadSkiaFonts(): Promise<SkTypefaceFontProvider> {
  fonts ??= makeSkiaFonts(await loadSkia(), new Uint8Array(await readFile(FONT_FILE)));
  return fonts;
}
