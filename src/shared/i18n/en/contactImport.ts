export const contactImport = {} as const;
