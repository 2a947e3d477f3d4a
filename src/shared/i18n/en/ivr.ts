export const ivr = {} as const;
