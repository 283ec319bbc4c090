// Metro turns each of these imports into the id of a bundled asset.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
