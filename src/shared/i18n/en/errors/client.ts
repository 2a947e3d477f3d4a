/** Failures that originate on the device. Each key is an AppErrorCode. */
export const clientErrors = {
  offline: 'Can’t reach Dialtide. Check your connection and try again.',
  timeout: 'That’s taking too long. Check your connection and try again.',
  serverUnavailable: 'Dialtide isn’t responding right now. Try again in a moment.',
  unknown: 'Something went wrong. Please try again.',
  invalidCredentials: 'That email and password don’t match. Check them and try again.',
  emailAlreadyInUse: 'That email already has an account. Sign in, or reset your password.',
  weakPassword: 'That password is too easy to guess. Try a longer one with numbers and symbols.',
  passkeyUnavailable: 'This phone couldn’t use a passkey. Check that it has a screen lock.',
  passkeyNotCreated:
    'This phone didn’t create a passkey. It may already have one, or need a screen lock.',
  tooManySignInAttempts: 'Too many attempts. Wait a few minutes, then try again.',
  signOutDuringCall: 'Finish your call and its wrap-up before signing out.',
  microphoneDenied: 'Calls need the microphone. Allow it in your phone’s settings.',
  audioFailed: 'The call’s audio didn’t connect. Check your connection.',
};
