export const crossings = {} as const;
