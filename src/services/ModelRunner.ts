/** A loaded .tflite model with one input and one output. */
export interface ModelRunner {
  /** Calls may overlap; they run in turn. The result is the caller's to keep. */
  run(input: Float32Array<ArrayBuffer>): Promise<Float32Array>;
}
