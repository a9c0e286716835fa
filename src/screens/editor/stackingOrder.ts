/** `zIndex` values. Handles take touches from the size labels, and never cover a bar or a sheet. */
export const STACKING_ORDER = {
  handle: 1,
  bar: 2,
  sheet: 3,
  magnifier: 4,
} as const;
