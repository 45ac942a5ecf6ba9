export const quest = {} as const;
