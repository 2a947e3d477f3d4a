export const dialpad = {} as const;
