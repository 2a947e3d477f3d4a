import type {AccountErrorCode} from '@domain';

export const accountErrors: Record<AccountErrorCode, string> = {
  mailUnavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
};
