/** Stored under the E.164 number, so it outlives the contact. An absent document or field is false. */
export interface PhoneConsent {
  optOutSms?: boolean;
  /** Who set optOutSms. A member can lift only an opt-out whose source is "member". */
  optOutSource?: 'customer' | 'member';
  doNotCall?: boolean;
  /** Set by a reply that reads as a request to stop, until a member confirms or dismisses it. */
  isCampaignSuspended?: boolean;
}
