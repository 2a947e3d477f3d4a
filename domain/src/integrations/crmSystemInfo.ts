export const CRM_CATEGORIES = [
  'crm',
  'support',
  'commerce',
  'billing',
  'marketing',
  'operations',
] as const;
export type CrmCategory = (typeof CRM_CATEGORIES)[number];

/** Fields that locate the account. They are the only values that clients can read back. */
export const CRM_LOCATION_FIELDS = [
  'siteUrl',
  'subdomain',
  'region',
  'accountId',
  'tableId',
  'phoneField',
  'nameField',
] as const;
export const CRM_SECRET_FIELDS = [
  'accessToken',
  'apiKey',
  'apiSecret',
  'clientSecret',
  'password',
  'webhookUrl',
] as const;

export type CrmField =
  | (typeof CRM_LOCATION_FIELDS)[number]
  | (typeof CRM_SECRET_FIELDS)[number]
  | 'clientId'
  | 'email'
  | 'username';

export type CrmValues = Partial<Record<CrmField, string>>;

export interface CrmSystemInfo {
  name: string;
  category: CrmCategory;
  /** The connect form's fields, in order. */
  fields: readonly CrmField[];
  /** The parent domain of the subdomain field. */
  domain?: string;
  /** The values of the region field. */
  regions?: readonly ('us' | 'eu' | 'in' | 'au')[];
  /** True if the admin must sign in at the vendor: the OAuth authorization code grant. */
  requiresSignIn?: boolean;
  /** True if the connector adds recent activity, contact sync and call logging to the lookup. */
  isFullFeatured?: boolean;
}
