import { PHOTO_QUALITY } from '@/imaging/uprightJpeg';
import { shrinkToFit } from '@/model/geometry';
import type { PhotoFile, Photos, PickedPhoto } from '@/services/Photos';
import { imageDimensionsFromData } from 'image-dimensions';

import { fetchBytes } from './files';

function chooseFiles(multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function describePhoto(file: File): Promise<PickedPhoto> {
  const uri = URL.createObjectURL(file);
  const { width = 0, height = 0 } = imageDimensionsFromData(await fetchBytes(uri)) ?? {};
  return { uri, name: file.name, byteCount: file.size, width, height };
}

/** The browser decodes and encodes off the JavaScript thread, as the phone does. */
async function toUprightJpeg(uri: string, longSide: number): Promise<PhotoFile> {
  const photo = await createImageBitmap(new Blob([await fetchBytes(uri)]));
  const { width, height } = shrinkToFit(photo, longSide);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('There is no memory for another image.');

  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(photo, 0, 0, width, height);
  photo.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY / 100 });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export const browserPhotos: Photos = {
  async pick({ multiple }) {
    const files = await chooseFiles(multiple);
    return Promise.all(files.map(describePhoto));
  },

  read: fetchBytes,
  toUprightJpeg,
  release: async (uri) => URL.revokeObjectURL(uri),
  // Blob addresses end with the page, so a launch finds none left over.
  releaseAll: async () => {},
};
