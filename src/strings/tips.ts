export const tips = {} as const;
