import type { Corners, Size } from '@/model/geometry';
import { inPixels, mapCorners } from '@/rules/geometry/corners';
import { homographyOnto, type Homography } from '@/rules/geometry/perspective';
import { distance, subtract } from '@/rules/geometry/points';

/** A phone's main camera (26 mm in full-frame terms), as a share of the photo's long side. */
const USUAL_FOCAL_LENGTH = 0.75;

/** The lenses tried, in doublings of the usual one: from an ultra-wide to a fourfold zoom. */
const ZOOM = { widest: -1, longest: 2, step: 1 / 64, usualSpread: 0.35 };

/** How far from square, in radians, a corner looks just because paper bends and outlines err. */
const USUAL_SKEW = 0.01;

/** The page's sides in space, if a lens of this focal length took the photo. */
function unproject([a, b, , d, e, , g, h]: Homography, focalLength: number) {
  const width = Math.hypot(a, d, g * focalLength);
  const height = Math.hypot(b, e, h * focalLength);
  const skew = (a * b + d * e + g * h * focalLength ** 2) / (width * height);
  return { aspect: width / height, skew };
}

/**
 * The right focal length is the one that makes the page's corners square. A page tilted about one
 * axis looks square through any lens, so an unusual lens is believed only as far as it helps.
 */
function trueAspect(cornersInPixels: Corners, photo: Size): number {
  const centre = { x: photo.width / 2, y: photo.height / 2 };
  const matrix = homographyOnto(mapCorners(cornersInPixels, (corner) => subtract(corner, centre)));
  const usualFocalLength = USUAL_FOCAL_LENGTH * Math.max(photo.width, photo.height);

  let best = { aspect: 1, surprise: Infinity };
  for (let zoom = ZOOM.widest; zoom <= ZOOM.longest; zoom += ZOOM.step) {
    const { aspect, skew } = unproject(matrix, usualFocalLength * 2 ** zoom);
    const surprise = Math.hypot(skew / USUAL_SKEW, zoom / ZOOM.usualSpread);
    if (surprise < best.surprise) best = { aspect, surprise };
  }
  return best.aspect;
}

/** The page in its true proportions, at the size where its best-seen side keeps every pixel. */
export function truePageSize(corners: Corners, photo: Size): Size {
  const cornersInPixels = inPixels(corners, photo);
  const [topLeft, topRight, bottomRight, bottomLeft] = cornersInPixels;
  const seenWidth = Math.max(distance(topLeft, topRight), distance(bottomLeft, bottomRight));
  const seenHeight = Math.max(distance(topLeft, bottomLeft), distance(topRight, bottomRight));

  const aspect = trueAspect(cornersInPixels, photo);
  const height = Math.max(seenHeight, seenWidth / aspect);
  return { width: height * aspect, height };
}
