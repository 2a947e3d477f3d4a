/** Stored under the E.164 number, so it outlives the contact. An absent document or field is false. */
export interface PhoneConsent {
  optOutSms?: boolean;
  doNotCall?: boolean;
  /** Set by a reply that reads as a request to stop, until a member confirms or dismisses it. */
  isCampaignSuspended?: boolean;
}
