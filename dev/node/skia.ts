import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';

import type { SkiaApi } from '@/imaging/skia';

let skia: Promise<SkiaApi> | undefined;

/** The API of react-native-skia, on CanvasKit. */
export function loadSkia(): Promise<SkiaApi> {
  skia ??= loadCanvasKit().then(JsiSkApi);
  return skia;
}
