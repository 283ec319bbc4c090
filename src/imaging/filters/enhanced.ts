/** White paper, dark crisp ink and vivid colour. */
export const ENHANCED = `
uniform shader page;
uniform shader blurred;
uniform shader guide;
uniform float3 paperColour;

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

half4 enhance(float2 at, float3 pixel) {
  float3 around = guide.eval(at).rgb;
  float inArtwork = max(around.g, around.b);
  float depth = 1 - luma(pixel) / luma(paperColour);
  float3 tint = (pixel - (1 - depth) * paperColour) / luma(paperColour);
  float detail = luma(blurred.eval(at).rgb - pixel) / luma(paperColour);
  depth += SHARPENING * detail * smoothstep(GRAIN, 3 * GRAIN, depth);

  // Darkening coloured ink as much as black ink would muddy it.
  float colourfulness = strongest(tint) - weakest(tint);
  float stray = COLOUR_NOISE + NEARLY_GREY * max(depth, 0) * (1 - inArtwork);
  float gentleness = max(inArtwork, 0.8 * smoothstep(stray, 2.5 * stray, colourfulness));
  float tone = mix(inkTone(depth, around.r), pictureTone(depth), gentleness);

  tint *= SATURATION * smoothstep(stray / 2, 1.5 * stray, colourfulness);
  return half4(saturate(1 - tone + tint), 1);
}

half4 main(float2 at) {
  float3 pixel = page.eval(at).rgb;
  return distance(pixel, paperColour) < GRAIN ? half4(1) : enhance(at, pixel);
}`;
