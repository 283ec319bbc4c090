import type { ModelRunner } from '@/services/ModelRunner';
import { loadAndCompile, Tensor } from '@litertjs/core';

/** Runs the phone's own .tflite file. LiteRT's runtime must have been loaded first. */
export async function compileModel(modelFile: Uint8Array): Promise<ModelRunner> {
  const model = await loadAndCompile(modelFile, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();

  return {
    async run(values) {
      const input = new Tensor(values, shape);
      const [output] = await model.run(input);
      const result = new Float32Array(await output.data());
      input.delete();
      output.delete();
      return result;
    },
  };
}
