/** The longest side, in pixels, of each copy of a page's photo. */
export const LONG_SIDE = {
  /** The largest surface that every phone's GPU can draw. */
  original: 4096,
  /** What Review shows, and finds the corners on. */
  screenCopy: 1600,
  thumbnail: 320,
};
