import { Skia } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { makeUprightJpeg, PHOTO_QUALITY } from '@/imaging/uprightJpeg';
import { shrinkToFit } from '@/model/geometry';

import type { PhotoFile, Photos, PickedPhoto } from '../Photos';
import { createPhoneFiles } from './files';

/** Where the two libraries write inside the cache, on both platforms. */
const PICKER_FOLDER = 'ImagePicker';
const MANIPULATOR_FOLDER = 'ImageManipulator';

const MAY_BE_TRANSPARENT = /\.(png|webp|gif)$/i;

const cache = createPhoneFiles(Paths.cache);

/** A decoded 48-megapixel photo takes 190 MB, so only one is open at a time. */
const decoding = new Mutex();

function describePhoto({ uri, fileName, fileSize, width, height }: ImagePickerAsset): PickedPhoto {
  return {
    uri,
    name: fileName ?? 'Photo',
    byteCount: fileSize ?? 0,
    // Android gives -1 for a size that it could not read.
    width: Math.max(0, width),
    height: Math.max(0, height),
  };
}

/** The manipulator applies the orientation as it loads, reads HEIC, and saves only the pixels. */
async function convertNatively(uri: string, longSide: number): Promise<PhotoFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const whole = await context.renderAsync();
    if (Math.max(whole.width, whole.height) > longSide) {
      context.resize(shrinkToFit(whole, longSide));
    }
    whole.release();

    const fitted = await context.renderAsync();
    return await fitted
      .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY / 100 })
      .finally(() => fitted.release());
  } finally {
    context.release();
  }
}

/** The manipulator cannot paint a background, and Android saves transparent pixels as black. */
async function convertOnWhite(uri: string, longSide: number): Promise<PhotoFile> {
  const { bytes, width, height } = makeUprightJpeg(Skia, await new File(uri).bytes(), longSide);
  const path = `${MANIPULATOR_FOLDER}/${randomUUID()}.jpg`;
  await cache.write(path, bytes);
  return { uri: cache.uri(path), width, height };
}

export const phonePhotos: Photos = {
  async pick({ multiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: multiple,
      orderedSelection: true,
      // With these two the picker copies each file undecoded, so a bad one cannot fail the rest.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(describePhoto);
  },

  read: async (uri) => new File(uri).bytes(),

  toUprightJpeg(uri, longSide) {
    const convert = MAY_BE_TRANSPARENT.test(uri) ? convertOnWhite : convertNatively;
    return decoding.runExclusive(() => convert(uri, longSide));
  },

  async release(uri) {
    // Android hands over a file of unknown type uncopied, and that one is the user's own.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async releaseAll() {
    await cache.remove(PICKER_FOLDER);
    await cache.remove(MANIPULATOR_FOLDER);
  },
};
