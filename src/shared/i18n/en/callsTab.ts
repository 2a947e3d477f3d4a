export const callsTab = {} as const;
