export const businessHours = {} as const;
