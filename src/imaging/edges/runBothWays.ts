import type { ModelRunner } from '@/services/ModelRunner';

import type { ModelInput } from './modelInput';
import { INPUT_SIDE, MAP_SIDE, type PageMaps } from './pageMaps';

/** Mirrors a square grid about the diagonal from its bottom left to its top right. */
function mirrored(grid: Float32Array, side: number): ModelInput {
  const layers = grid.length / (side * side);
  const result = new Float32Array(grid.length);
  const rowLength = side * layers;
  for (let layer = 0; layer < layers; layer++) {
    let to = layer;
    // Each column, read from the bottom up, becomes a row.
    for (let column = side - 1; column >= 0; column--) {
      const bottom = (side - 1) * rowLength + column * layers + layer;
      for (let from = bottom; from >= 0; from -= rowLength, to += layers) result[to] = grid[from];
    }
  }
  return result;
}

/** The model errs differently on a picture's mirror image, so the mean of both beats either. */
export async function runBothWays(model: ModelRunner, input: ModelInput): Promise<PageMaps> {
  const plain = await model.run(input);
  const mirroredBack = mirrored(await model.run(mirrored(input, INPUT_SIDE)), MAP_SIDE);
  return plain.map((value, index) => (value + mirroredBack[index]) / 2);
}
