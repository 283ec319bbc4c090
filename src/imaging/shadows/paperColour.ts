import type { Size } from '@/model/geometry';

import { colourFrom, type Colour } from '../colour';

/** Just short of full white, so that the paper's grain is not clipped into flecks. */
export const WHITE_PAPER: Colour = [0.985, 0.985, 0.985];

/** How far lamps, the sky and a camera's white balance tint white paper, as shares of its brightness. */
const CAST = { warm: 0.3, cool: 0.21, green: 0.13, pink: 0.09, violet: 0.15 };

/** Coloured paper is brought to one brightness, so that a batch matches, but dark card stays dark. */
const COLOURED_BRIGHTNESS = 0.94;
const MAX_BRIGHTENING = 1.7;

/**
 * Long side over short. ID and bank cards all measure 85.6 by 54 mm. Banknotes and tickets are as
 * long as till receipts, but carry more artwork.
 */
const CARD_SHAPES = [
  { from: 1.53, to: 1.64, leastArtwork: 0.08 },
  { from: 1.8, to: 2.7, leastArtwork: 0.13 },
];

/** A card's pastel ground is no stronger than a lamp's cast, so its shape has to tell them apart. */
export function looksLikeCard({ width, height }: Size, artworkShare: number): boolean {
  const shape = Math.max(width / height, height / width);
  return CARD_SHAPES.some(
    ({ from, to, leastArtwork }) => shape > from && shape < to && artworkShare > leastArtwork,
  );
}

/** The colour that paper is given, from how it looked where the light was best. */
export function truePaperColour(litPaper: Colour, isCard: boolean): Colour {
  if (!isCard && isNearWhite(litPaper)) return WHITE_PAPER;
  const gain = Math.min(COLOURED_BRIGHTNESS / Math.max(...litPaper), MAX_BRIGHTENING);
  return colourFrom((channel) => gain * litPaper[channel]);
}

function isNearWhite([red, green, blue]: Colour): boolean {
  const brightness = Math.max(red, green, blue);
  const warmth = (red - blue) / brightness;
  const greenness = (green - (red + blue) / 2) / brightness;
  const warmthLimit = warmth > 0 ? CAST.warm : CAST.cool;
  const magentaLimit = warmth > 0 ? CAST.pink : CAST.violet;
  const greennessLimit = greenness > 0 ? CAST.green : magentaLimit;
  return Math.hypot(warmth / warmthLimit, greenness / greennessLimit) < 1;
}
