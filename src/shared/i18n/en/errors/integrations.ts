import type {IntegrationErrorCode} from '@domain';

export const integrationErrors: Record<IntegrationErrorCode, string> = {
  crmAddressBlocked: 'Enter a public address that starts with https://.',
  crmAuthFailed: 'The credentials were refused. They may be mistyped, expired or revoked.',
  crmInvalidSubdomain: 'Enter the name at the start of your account’s address.',
  crmInvalidValue: 'This has a space or a character that doesn’t belong. Copy it again.',
  crmPermissionDenied: 'The credentials are missing a permission. Grant it, then try again.',
  crmRateLimited: 'The system is limiting requests. Try again in a few minutes.',
  crmRedirected: 'That address forwards to another one. Enter the final address.',
  crmSignInDenied: 'Access wasn’t granted. Sign in again and choose Allow.',
  crmSignInExpired: 'That sign-in has expired. Sign in again.',
  crmTimeout: 'The system took too long to answer. Try again in a moment.',
  crmUnexpectedResponse:
    'The system sent an unexpected reply. Check the address and the other details.',
  crmUnreachable: 'The system couldn’t be reached. Check the address, or try again later.',
};
