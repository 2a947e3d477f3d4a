import type {ComplianceErrorCode} from '@domain';

export const complianceErrors: Record<ComplianceErrorCode, string> = {
  invalidPhone: 'Enter a valid phone number with its country code.',
  premiumNumber: 'Premium-rate numbers can’t be called or texted.',
  satelliteNumber: 'Satellite numbers can’t be called or texted.',
  countryBlocked: 'Your admin has blocked calls and texts to this country.',
  doNotCall: 'This number is on your do-not-call list.',
  dailyCallLimitReached: 'You’ve reached your plan’s limit of {{limit, number}} calls a day.',
  dailyMessageLimitReached: 'You’ve reached your plan’s limit of {{limit, number}} texts a day.',
};
