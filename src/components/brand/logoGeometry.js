// The logo on a square grid: a route that turns like the letter F and ends in a dot.

export const LOGO_GRID_SIZE = 64;
export const LOGO_ROUTE = { path: 'M15 56V26a12 12 0 0 1 12-12h6 M15 37h19', strokeWidth: 8 };
export const LOGO_DOT = { x: 48.5, y: 14, radius: 7.5 };
