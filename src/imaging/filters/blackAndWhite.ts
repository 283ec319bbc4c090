/** Every pixel black or white: text by a threshold that follows the ink, pictures as halftone dots. */
export const BLACK_AND_WHITE = `
// A stroke ends where its depth falls to this share of the darkest ink nearby.
const float STROKE_EDGE = 0.43;
// Anything shallower is grain, noise or print from overleaf.
const float FAINTEST_INK = 0.12;
// Blurring leaves more than this of a stroke, but not of a speck.
const float BLURRED_SPECK = 0.05;
// Highlighter and shaded boxes lie above this, and drop out.
const float DEEPEST_TINT = 0.38;
// Keeps hairlines whole and the gaps within letters open.
const float SHARPENING = 1.2;

// A picture is solid white and solid black beyond these depths, so print on a tint stays legible.
const float PICTURE_WHITE = 0.18;
const float PICTURE_BLACK = 0.85;
const float DOT_PITCH = 8;

// From 0 at the centre of each dot to 1 between dots. They lie on the slant, as in newsprint.
float dotScreen(float2 at) {
  // Off the pixel centres, the dots grow a pixel at a time, which gives more shades.
  float2 slanted = float2(at.x + at.y, at.x - at.y) + float2(0.1, 0.3);
  float2 wave = cos(radians(360) * fract(slanted / DOT_PITCH));
  return 0.5 + (wave.x + wave.y) / 4;
}

half4 blackOrWhite(float2 at) {
  float3 around = guide.eval(at).rgb;
  bool inPicture = around.g > 0.25;
  bool onTint = around.b > 0.25;
  float blurredDepth = 1 - level(blurred.eval(at));
  float sharp = (1 + SHARPENING) * (1 - level(page.eval(at))) - SHARPENING * blurredDepth;

  bool isMarked = around.r > FAINTEST_INK && blurredDepth > BLURRED_SPECK;
  bool isInk = isMarked && sharp > max(STROKE_EDGE * around.r, onTint ? DEEPEST_TINT : 0);
  bool isBlack = inPicture ? sharp > mix(PICTURE_WHITE, PICTURE_BLACK, dotScreen(at)) : isInk;
  return isBlack ? half4(0, 0, 0, 1) : half4(1);
}

half4 main(float2 at) {
  return level(page.eval(at)) < 1 - FAINTEST_INK ? blackOrWhite(at) : half4(1);
}`;
