import type {ApiErrorCode} from '@domain';

export const apiErrors: Record<ApiErrorCode, string> = {
  unauthenticated: 'Your session has ended. Sign in again.',
  permissionDenied: 'You don’t have permission to do that. Ask your admin.',
  invalidInput: 'Some of those details aren’t valid. Check them and try again.',
  notFound: 'We couldn’t find that. It may have been deleted.',
  conflict: 'Someone else just changed this. Check it and try again.',
  carrierUnavailable: 'The phone network isn’t responding. Try again in a moment.',
};
