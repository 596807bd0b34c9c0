export const waits = {} as const;
