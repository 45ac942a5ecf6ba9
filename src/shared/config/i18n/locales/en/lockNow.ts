export const lockNow = {} as const;
