export const auth = {
  signIn: {
    title: 'Your call center,\nwherever you are',
    subtitle: 'Sign in to Dialtide',
    password: 'Password',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    sso: 'Continue with SSO',
    otherMethods: 'Use a code or a passkey',
    newUser: 'New to Dialtide?',
    signUp: 'Create a workspace',
  },
  methods: {
    title: 'Sign in without a password',
    email: {label: 'Email me a code', description: 'Sent to your work email'},
    phone: {label: 'Text me a code', description: 'Sent to the number you added in Settings'},
    passkey: {
      label: 'Use a passkey',
      description: 'Face, fingerprint or screen lock',
      unsupported: 'This phone doesn’t support passkeys',
      notUsed: 'No passkey was used. You can add one in Settings after signing in.',
    },
  },
  address: {
    email: 'Work email',
    phone: 'Mobile number',
    phoneHint: 'Start with the country code, like +44 or +1.',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Next, you’ll set up a workspace or join the one that invited you.',
    name: 'Your name',
    passwordHint: 'At least {{length}} characters.',
    submit: 'Create account',
    existingUser: 'Already have an account?',
  },
  verifyEmail: {
    title: 'Verify your email',
    subtitle: 'Open the link in our email, on any device. You’ll continue here automatically.',
    sending: 'Sending your link',
    sent: 'Link sent',
    wrongEmail: 'Wrong address?',
  },
  resetPassword: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a link to choose a new one.',
    submit: 'Send reset link',
    sentTitle: 'Check your email',
    sentSubtitle: 'A reset link is on its way if there’s an account for {{email}}.',
    back: 'Back to sign in',
  },
  sso: {
    title: 'Sign in with SSO',
    subtitle: 'Enter your work email and we’ll take you to your company’s sign-in page.',
    finishing: 'Signing you in',
  },
  code: {
    label: '{{length}}-digit code',
    send: 'Send code',
    email: {
      title: 'Get a code by email',
      subtitle: 'We’ll email you a code that signs you in. No password needed.',
      sentTitle: 'Check your email',
      sentSubtitle: 'Enter the code we sent to {{address}}.',
      change: 'Use a different email',
    },
    phone: {
      title: 'Get a code by text',
      subtitle: 'Enter the mobile number that you added under Sign-in methods.',
      sentTitle: 'Check your texts',
      sentSubtitle: 'If {{address}} belongs to an account, we’ve texted it a code.',
      change: 'Use a different number',
    },
  },
  resend: {
    prompt: 'Didn’t get it?',
    action: 'Send again',
    wait: 'Send again in {{time}}',
    done: 'Sent again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Dialtide?',
    message:
      'This phone stops taking calls. Its saved history, unsent texts and unsaved notes are removed.',
    messageWithUnsent_one:
      '1 text has not been sent and will be deleted. This phone stops taking calls, and its saved history and unsaved notes are removed.',
    messageWithUnsent_other:
      '{{count, number}} texts have not been sent and will be deleted. This phone stops taking calls, and its saved history and unsaved notes are removed.',
  },
  workspaces: {
    opening: 'Opening your workspace',
    switchTitle: 'Switch workspace',
    current: 'Current',
    exitReasons: {
      removed: 'You no longer have access to {{name}}',
      left: 'You left {{name}}',
      deleted: 'You deleted {{name}}',
    },
    checkAgain: 'Check again',
    choose: {title: 'Choose a workspace', subtitle: 'Signed in as {{email}}'},
    none: {
      subtitle: 'Ask your admin to invite {{email}}.',
    },
  },
} as const;
