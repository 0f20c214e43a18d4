/** The Ringfolk mark: a person between two sound waves, in a speech bubble. */
export const LOGO_SIZE = 100;
export const LOGO_STROKE_WIDTH = 6;

export const LOGO_PATHS = {
  bubble: "M28 0H72A28 28 0 0 1 100 28V72A28 28 0 0 1 72 100H7A7 7 0 0 1 0 93V28A28 28 0 0 1 28 0Z",
  person:
    "M50 29.5a12 12 0 1 1 0 24a12 12 0 0 1 0-24ZM50 59c11 0 20 6 20 15a3 3 0 0 1-3 3H33a3 3 0 0 1-3-3c0-9 9-15 20-15Z",
  waves: "M28.5 27a26 26 0 0 0 0 29M71.5 27a26 26 0 0 1 0 29",
} as const;
