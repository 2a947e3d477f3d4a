export const queueBoard = {} as const;
