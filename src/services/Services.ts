import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { EdgeDetector } from '@/imaging/EdgeDetector';
import type { SkiaApi } from '@/imaging/skia';

import type { Billing } from './Billing';
import type { Biometrics } from './Biometrics';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Display } from './Display';
import type { Files } from './Files';
import type { KeyValueStore } from './KeyValueStore';
import type { Lifecycle } from './Lifecycle';
import type { OcrEngine } from './OcrEngine';
import type { Photos } from './Photos';
import type { Sharing } from './Sharing';
import type { SqlConnection } from './SqlConnection';
import type { SyncStore } from './SyncStore';

/** Everything outside the app. An entry builds one of these and hands it to `<App>`. */
export interface Services {
  camera: Camera;
  photos: Photos;
  skia: SkiaApi;
  /** The fonts for text that Skia draws. Without them it uses the system's, as the phone does. */
  skiaFonts?: SkTypefaceFontProvider;
  edgeDetector: EdgeDetector;
  ocr: OcrEngine;

  sql: SqlConnection;
  /** The scans. */
  files: Files;
  /** Exports and scratch files, which the system may delete. */
  cache: Files;
  preferences: KeyValueStore;
  secrets: KeyValueStore;

  billing: Billing;
  syncStore: SyncStore;
  sharing: Sharing;
  biometrics: Biometrics;
  display: Display;
  lifecycle: Lifecycle;
  clock: Clock;
  /** The phone's language, such as "de-CH". */
  locale: string;
  newId(): string;
}
