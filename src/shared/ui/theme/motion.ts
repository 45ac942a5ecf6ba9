/** Reanimated makes each of these instant when the system removes animations. */
export const motion = {
  durationMs: {short: 120, medium: 200, long: 300, extraLong: 700},
  springs: {
    entrance: {stiffness: 180, damping: 16, mass: 1},
    purchase: {stiffness: 220, damping: 14, mass: 1},
  },
} as const;
