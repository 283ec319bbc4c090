import type { Skia } from '@shopify/react-native-skia';

/**
 * Imaging code is handed this object, so that it runs on the phone's Skia and on CanvasKit alike.
 * The package's root starts its native module, so the enums come from its plain types entry.
 */
export type SkiaApi = Omit<typeof Skia, 'Recorder'>;

export {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
