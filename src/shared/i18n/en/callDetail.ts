export const callDetail = {} as const;
