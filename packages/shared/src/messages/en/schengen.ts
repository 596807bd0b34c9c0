export const schengen = {} as const;
