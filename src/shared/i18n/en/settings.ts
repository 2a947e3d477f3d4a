export const settings = {
  sections: {
    callHandling: 'Call handling',
    workspace: 'Workspace',
    device: 'This phone',
    account: 'Account',
  },
} as const;
