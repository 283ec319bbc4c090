export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { thumbnail: 8, tile: 12, card: 16, pill: 20, sheet: 24, round: 999 };

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;

/** A page in the strips of Review and Document. */
export const PAGE_TILE = { width: 56, height: 72, borderWidth: 2 };

/** Room below a list, so that its last row scrolls well clear of the raised Scan button. */
export const LIST_FOOT = 120;

/** Forms, sheets and lists stop growing here on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export const opacity = { pressed: 0.7, disabled: 0.5 };

export const shadow = {
  dialog: '0 4px 20px rgba(0, 0, 0, 0.15)',
};

/** Centres a column of content, so that a tablet does not stretch it. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
