import type {Voicemail} from '@domain';
import {getCustomerName} from '@features/call';
import {i18n} from '@shared/i18n';
import {joinDetails} from '@shared/utils';

export function formatCallerName({contactName, contactPhone}: Voicemail): string {
  return getCustomerName({contactName, customerPhone: contactPhone});
}

/** "Support", "Your line" or "After hours". Empty for a number that targets voicemail. */
export function formatVoicemailSource(voicemail: Voicemail, viewerId: string): string {
  const {userId, queueName, isAfterHours} = voicemail;
  return joinDetails(
    userId ? i18n.t(`voicemail.sources.${userId === viewerId ? 'self' : 'user'}`) : queueName,
    isAfterHours && i18n.t('voicemail.sources.afterHours'),
  );
}
