import { createEdgeDetector } from '@/imaging/EdgeDetector';
import { phoneLifecycle } from '@/services/phone/lifecycle';
import { loadLiteRt } from '@litertjs/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';

import { browserCamera } from './camera';
import { fetchBytes, openBrowserFiles } from './files';
import { browserOcr } from './ocr';
import { browserPhotos } from './photos';
import { browserSharing } from './sharing';
import { openBrowserSqlite } from './sqlite';
import { withFakes, type DevServices } from '../controls/devServices';
import { compileModel } from '../shared/liteRtModel';
import { makeSkiaFonts } from '../shared/skiaFonts';

/** The addresses here are links in dev/public, so the preview needs no network. */
export async function createBrowserServices(): Promise<DevServices> {
  // In a browser each offscreen surface gets its own WebGL context, whose images no other can draw.
  Skia.Surface.MakeOffscreen = Skia.Surface.Make;
  await loadLiteRt('/litert/');
  const edgeModel = await compileModel(await fetchBytes('/page-edges.tflite'));

  return withFakes(
    {
      camera: browserCamera,
      photos: browserPhotos,
      skia: Skia,
      skiaFonts: makeSkiaFonts(Skia, await fetchBytes('/Inter-Regular.ttf')),
      edgeDetector: createEdgeDetector(Skia, edgeModel),
      ocr: browserOcr,
      sql: await openBrowserSqlite(),
      files: await openBrowserFiles('scans'),
      cache: await openBrowserFiles('cache'),
      preferences: AsyncStorage,
      secrets: AsyncStorage,
      sharing: browserSharing,
      biometrics: {
        availability: async () => 'enrolled',
        authenticate: async (reason) => window.confirm(reason),
      },
      display: { setTheme: () => {}, setPrivate: async () => {} },
      lifecycle: { ...phoneLifecycle, onBackButton: () => () => {} },
      locale: navigator.language,
      newId: () => crypto.randomUUID(),
    },
    await openBrowserFiles('cloud'),
  );
}
