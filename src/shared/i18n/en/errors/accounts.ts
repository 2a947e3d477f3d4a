import type {AccountErrorCode} from '@domain';

export const accountErrors: Record<AccountErrorCode, string> = {
  accountDisabled: 'This account has been disabled. Ask your admin.',
  codeExpired: 'That code no longer works. Ask for a new one.',
  codeIncomplete: 'Enter all the digits of your code.',
  codeIncorrect: 'That code isn’t right. Check the latest one we sent.',
  mailUnavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
  passkeyLimitReached: 'You can have up to {{limit, number}} passkeys. Remove one first.',
  passkeyNotRegistered: 'That passkey is no longer on your account. Sign in another way.',
  passkeyRefused: 'We couldn’t verify that passkey. Try again, or use another method.',
  recentSignInRequired: 'For your security, start again and confirm it’s you.',
  signInExpired: 'That attempt has expired. Start again.',
  signInMethodUnavailable: 'This sign-in method isn’t switched on. Use another one.',
  signInPhoneBlocked: 'We can’t text codes to that number. Use another mobile number.',
  signInRateLimited: 'Too many requests. Try again in {{minutes, number}} min.',
  signInRateLimitedToday: 'Too many codes today. Try again tomorrow, or use another method.',
  ssoEmailRefused: 'That account doesn’t have a verified company email. Use your work account.',
  ssoNotConfigured: 'SSO isn’t set up for that email’s domain. Use a password or a code instead.',
  ssoRefused: 'Your company’s sign-in didn’t go through. Try again, or ask your IT team.',
  ssoUnavailable: 'We can’t reach your company’s sign-in page. Try again in a moment.',
};
