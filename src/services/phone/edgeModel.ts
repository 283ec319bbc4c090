import { Mutex } from 'async-mutex';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import modelAsset from '../../../assets/models/page-edges.tflite';
import type { ModelRunner } from '../ModelRunner';

async function loadModel(): Promise<TfliteModel> {
  // This copies it out of the app's bundle: the library cannot read an Android resource.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) throw new Error('The page-edge model is missing from the app.');
  return loadTensorflowModel({ url: localUri }, []);
}

/** Loads on first use, so that launch does not wait for it. */
export function createPhoneEdgeModel(): ModelRunner {
  // The library does not lock the model, and reuses its output buffer.
  const mutex = new Mutex();
  let model: TfliteModel | undefined;

  return {
    run: (input) =>
      mutex.runExclusive(async () => {
        model ??= await loadModel();
        const [output] = await model.run([input.buffer]);
        return new Float32Array(output).slice();
      }),
  };
}
