/** In dp. */
export const radii = {
  field: 12,
  card: 16,
  twoLineButton: 20,
  panel: 28,
  full: 999,
} as const;
