/** The mark on a 100 × 100 canvas: two lanes of a track's bend, the inner one ending in a tick. */
export const LOGO_PATH = 'M79 26H44a24 24 0 0 0 0 48h35M51 39.5h-7a10.5 10.5 0 0 0 0 21h7M60 50l7 8 13-16';
export const LOGO_STROKE_WIDTH = 6.5;
export const LOGO_CORNER_RADIUS = 24;
