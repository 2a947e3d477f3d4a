export const auth = {
  signIn: {
    title: 'Your call center,\nwherever you are',
    subtitle: 'Sign in to Dialtide',
    email: 'Work email',
    password: 'Password',
    submit: 'Sign in',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Dialtide?',
    message:
      'This phone stops taking calls. Its saved history, unsent texts and unsaved notes are removed.',
  },
  workspaces: {
    opening: 'Opening your workspace',
    switchTitle: 'Switch workspace',
    current: 'Current',
    removed: 'You no longer have access to {{name}}',
    checkAgain: 'Check again',
    choose: {title: 'Choose a workspace', subtitle: 'Signed in as {{email}}'},
    none: {
      title: 'You’re not in a workspace',
      subtitle: 'Ask your admin to invite {{email}}.',
    },
  },
} as const;
