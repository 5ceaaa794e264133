/** The side of the square that `STAR_PATH` is drawn in. */
export const STAR_BOX = 24;
/** Relative commands only, so that a preceding `M` positions it. */
export const STAR_PATH =
  'm12 2.6l2.9 6 6.5.9-4.7 4.6 1.1 6.5-5.8-3.1-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z';
