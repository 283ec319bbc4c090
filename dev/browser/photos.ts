import { Skia } from '@shopify/react-native-skia';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Photos, PickedPhoto } from '@/services/Photos';

import { makeUprightJpeg } from '../shared/uprightJpeg';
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

export const browserPhotos: Photos = {
  async pick({ multiple }) {
    const files = await chooseFiles(multiple);
    return Promise.all(files.map(describePhoto));
  },

  async toUprightJpeg(uri, longSide) {
    const { bytes, width, height } = makeUprightJpeg(Skia, await fetchBytes(uri), longSide);
    return { uri: URL.createObjectURL(new Blob([bytes.slice()])), width, height };
  },
};
