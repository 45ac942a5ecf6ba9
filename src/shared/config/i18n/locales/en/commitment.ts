export const commitment = {} as const;
