import type {PhoneConsent} from '../compliance';
import {hasRole, type Role} from '../team/user';

export const CONTACT_RESTRICTIONS = ['optOutSms', 'doNotCall'] as const;
export type ContactRestriction = (typeof CONTACT_RESTRICTIONS)[number];
export type ContactRestrictions = Record<ContactRestriction, boolean>;

export type RestrictionLock = 'optOutByCustomer' | 'restrictionNeedsSupervisor';

export function getRestrictions(consent: PhoneConsent): ContactRestrictions {
  return {optOutSms: consent.optOutSms ?? false, doNotCall: consent.doNotCall ?? false};
}

/** Returns why role cannot lift the restriction, or null if it can or if none is set. */
export function getRestrictionLock(
  consent: PhoneConsent,
  restriction: ContactRestriction,
  role: Role,
): RestrictionLock | null {
  if (!consent[restriction]) {
    return null;
  }
  if (restriction === 'optOutSms' && consent.optOutSource !== 'member') {
    return 'optOutByCustomer';
  }
  return hasRole(role, 'supervisor') ? null : 'restrictionNeedsSupervisor';
}

/**
 * Returns the consent fields that a member's request changes. An existing opt-out keeps its source,
 * so repeating a customer's STOP does not make it reversible.
 */
export function getConsentChange(
  consent: PhoneConsent,
  requested: Partial<ContactRestrictions>,
): PhoneConsent {
  const current = getRestrictions(consent);
  const {optOutSms, doNotCall} = {...current, ...requested};
  return {
    ...(optOutSms !== current.optOutSms && {optOutSms, optOutSource: 'member'}),
    ...(doNotCall !== current.doNotCall && {doNotCall}),
  };
}
