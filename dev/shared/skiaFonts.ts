import type { SkiaApi } from '@/imaging/skia';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

/** CanvasKit cannot reach the system's fonts, so it is given one to stand in for them. */
export function makeSkiaFonts(skia: SkiaApi, fontFile: Uint8Array): SkTypefaceFontProvider {
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(fontFile));
  if (!typeface) throw new Error('The font could not be read.');
  const fonts = skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, 'sans-serif');
  return fonts;
}
