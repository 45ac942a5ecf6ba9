export const quickStart = {} as const;
