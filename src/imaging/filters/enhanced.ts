/** White paper, dark crisp ink and vivid colour. */
export const ENHANCED = `
// Depths below the paper. Grain, creases and print from overleaf lie above the first.
const float GRAIN = 0.06;
const float PALEST_FULL_INK = 0.6;
const float COLOUR_NOISE = 0.05;
// Ink this near to grey, for its depth, was black before the camera tinted it.
const float NEARLY_GREY = 0.12;
const float SHARPENING = 0.6;
const float SATURATION = 1.35;
const float PICTURE_CONTRAST = 0.3;

// The darkest ink nearby becomes black, which also steepens the flanks of its strokes.
float inkTone(float depth, float darkestNearby) {
  float full = max(darkestNearby, PALEST_FULL_INK);
  return saturate(depth / full) * smoothstep(GRAIN / 2, 2.5 * GRAIN, depth);
}

float pictureTone(float depth) {
  float clean = saturate((depth - GRAIN) / (1 - 2 * GRAIN));
  return mix(clean, smoothstep(0, 1, clean), PICTURE_CONTRAST);
}

float3 enhanceColour(float depth, float3 tint, float purity, float inArtwork, float asInk) {
  // Darkening coloured ink as much as black ink would muddy it.
  float gentleness = max(inArtwork, 0.8 * smoothstep(1, 2.5, purity));
  float tone = mix(asInk, pictureTone(depth), gentleness);
  return saturate(1 - tone + tint * (SATURATION * smoothstep(0.5, 1.5, purity)));
}

float3 enhance(float2 at) {
  float4 pixel = page.eval(at);
  float3 around = guide.eval(at).rgb;
  float inArtwork = max(around.g, around.b);
  float here = level(pixel);
  float3 tint = (pixel.rgb - here * paperColour) / paperLuma;
  float depth = 1 - here;
  depth += (level(blurred.eval(at)) - here) * smoothstep(GRAIN, 3 * GRAIN, depth) * SHARPENING;

  // The tint, as a multiple of what the camera may have added.
  float stray = max(depth, 0) * (1 - inArtwork) * NEARLY_GREY + COLOUR_NOISE;
  float purity = (strongest(tint) - weakest(tint)) / stray;
  float asInk = inkTone(depth, around.r);
  return purity > 0.5 || inArtwork > 0
    ? enhanceColour(depth, tint, purity, inArtwork, asInk)
    : float3(1 - asInk);
}

half4 main(float2 at) {
  return distance(page.eval(at).rgb, paperColour) > GRAIN ? half4(enhance(at), 1) : half4(1);
}`;
