import type {CrmSystemInfo} from './crmSystemInfo';

const OAUTH_CLIENT = ['clientId', 'clientSecret'] as const;
const ZOHO_REGIONS = ['us', 'eu', 'in', 'au'] as const;

export const CRM_SYSTEMS = {
  activeCampaign: {
    name: 'ActiveCampaign',
    category: 'marketing',
    fields: ['subdomain', 'apiKey'],
    domain: 'activehosted.com',
  },
  agileCrm: {
    name: 'Agile CRM',
    category: 'crm',
    fields: ['subdomain', 'email', 'apiKey'],
    domain: 'agilecrm.com',
  },
  airtable: {
    name: 'Airtable',
    category: 'operations',
    fields: ['accessToken', 'accountId', 'tableId', 'phoneField', 'nameField'],
  },
  akaunting: {
    name: 'Akaunting',
    category: 'billing',
    fields: ['siteUrl', 'accountId', 'email', 'password'],
  },
  attio: {name: 'Attio', category: 'crm', fields: ['accessToken']},
  bigCommerce: {name: 'BigCommerce', category: 'commerce', fields: ['accountId', 'accessToken']},
  bitrix24: {name: 'Bitrix24', category: 'crm', fields: ['webhookUrl']},
  braintree: {name: 'Braintree', category: 'billing', fields: ['apiKey', 'apiSecret']},
  brevo: {name: 'Brevo', category: 'marketing', fields: ['apiKey']},
  chargebee: {
    name: 'Chargebee',
    category: 'billing',
    fields: ['subdomain', 'apiKey'],
    domain: 'chargebee.com',
  },
  chatwoot: {
    name: 'Chatwoot',
    category: 'support',
    fields: ['siteUrl', 'accountId', 'accessToken'],
  },
  civiCrm: {name: 'CiviCRM', category: 'crm', fields: ['siteUrl', 'apiKey']},
  copper: {name: 'Copper', category: 'crm', fields: ['email', 'apiKey']},
  dixa: {name: 'Dixa', category: 'support', fields: ['accessToken']},
  dolibarr: {name: 'Dolibarr', category: 'operations', fields: ['siteUrl', 'apiKey']},
  dynamics365: {
    name: 'Dynamics 365',
    category: 'crm',
    fields: ['siteUrl', 'accountId', ...OAUTH_CLIENT],
  },
  engageBay: {
    name: 'EngageBay',
    category: 'crm',
    fields: ['subdomain', 'apiKey'],
    domain: 'engagebay.com',
  },
  erpNext: {name: 'ERPNext', category: 'operations', fields: ['siteUrl', 'apiKey', 'apiSecret']},
  espoCrm: {name: 'EspoCRM', category: 'crm', fields: ['siteUrl', 'apiKey']},
  frappeCrm: {name: 'Frappe CRM', category: 'crm', fields: ['siteUrl', 'apiKey', 'apiSecret']},
  front: {name: 'Front', category: 'support', fields: ['accessToken']},
  highLevel: {name: 'HighLevel', category: 'crm', fields: ['accountId', 'accessToken']},
  hubspot: {name: 'HubSpot', category: 'crm', fields: ['accessToken'], isFullFeatured: true},
  intercom: {
    name: 'Intercom',
    category: 'support',
    fields: ['region', 'accessToken'],
    regions: ['us', 'eu', 'au'],
  },
  invoiceNinja: {name: 'Invoice Ninja', category: 'billing', fields: ['siteUrl', 'accessToken']},
  invoiceShelf: {
    name: 'InvoiceShelf',
    category: 'billing',
    fields: ['siteUrl', 'accountId', 'accessToken'],
  },
  jobAdder: {name: 'JobAdder', category: 'operations', fields: OAUTH_CLIENT, requiresSignIn: true},
  keap: {
    name: 'Keap',
    category: 'crm',
    fields: ['subdomain', ...OAUTH_CLIENT],
    domain: 'infusionsoft.com',
    requiresSignIn: true,
  },
  kimai: {name: 'Kimai', category: 'operations', fields: ['siteUrl', 'accessToken']},
  klaviyo: {name: 'Klaviyo', category: 'marketing', fields: ['apiKey']},
  kommo: {
    name: 'Kommo',
    category: 'crm',
    fields: ['subdomain', 'accessToken'],
    domain: 'kommo.com',
  },
  libredesk: {name: 'Libredesk', category: 'support', fields: ['siteUrl', 'apiKey', 'apiSecret']},
  mautic: {name: 'Mautic', category: 'marketing', fields: ['siteUrl', 'username', 'password']},
  monday: {
    name: 'monday.com',
    category: 'operations',
    fields: ['accessToken', 'tableId', 'phoneField'],
  },
  moneybird: {name: 'Moneybird', category: 'billing', fields: ['accountId', 'accessToken']},
  moySklad: {name: 'MoySklad', category: 'operations', fields: ['accessToken']},
  notion: {
    name: 'Notion',
    category: 'operations',
    fields: ['accessToken', 'tableId', 'phoneField'],
  },
  odoo: {name: 'Odoo', category: 'operations', fields: ['siteUrl', 'apiKey']},
  onePageCrm: {name: 'OnePageCRM', category: 'crm', fields: ['username', 'apiKey']},
  pipedrive: {name: 'Pipedrive', category: 'crm', fields: ['accessToken'], isFullFeatured: true},
  rapidPro: {name: 'RapidPro', category: 'marketing', fields: ['siteUrl', 'accessToken']},
  respondIo: {name: 'respond.io', category: 'support', fields: ['accountId', 'accessToken']},
  retailCrm: {name: 'RetailCRM', category: 'crm', fields: ['siteUrl', 'apiKey']},
  saleor: {name: 'Saleor', category: 'commerce', fields: ['siteUrl', 'accessToken']},
  salesflare: {name: 'Salesflare', category: 'crm', fields: ['apiKey']},
  salesforce: {
    name: 'Salesforce',
    category: 'crm',
    fields: ['siteUrl', ...OAUTH_CLIENT],
    requiresSignIn: true,
    isFullFeatured: true,
  },
  sendGrid: {name: 'SendGrid', category: 'marketing', fields: ['apiKey']},
  serviceNow: {
    name: 'ServiceNow',
    category: 'support',
    fields: ['subdomain', 'username', 'password'],
    domain: 'service-now.com',
  },
  shopify: {
    name: 'Shopify',
    category: 'commerce',
    fields: ['subdomain', ...OAUTH_CLIENT],
    domain: 'myshopify.com',
  },
  shopware: {name: 'Shopware', category: 'commerce', fields: ['siteUrl', ...OAUTH_CLIENT]},
  square: {name: 'Square', category: 'commerce', fields: ['accessToken']},
  stripe: {name: 'Stripe', category: 'billing', fields: ['apiKey']},
  suiteCrm: {name: 'SuiteCRM', category: 'crm', fields: ['siteUrl', ...OAUTH_CLIENT]},
  teamleader: {name: 'Teamleader', category: 'crm', fields: OAUTH_CLIENT, requiresSignIn: true},
  twenty: {name: 'Twenty', category: 'crm', fields: ['siteUrl', 'apiKey']},
  vendure: {name: 'Vendure', category: 'commerce', fields: ['siteUrl', 'apiKey']},
  wooCommerce: {
    name: 'WooCommerce',
    category: 'commerce',
    fields: ['siteUrl', 'apiKey', 'apiSecret'],
  },
  zendesk: {
    name: 'Zendesk',
    category: 'support',
    fields: ['subdomain', ...OAUTH_CLIENT],
    domain: 'zendesk.com',
    requiresSignIn: true,
    isFullFeatured: true,
  },
  zohoCrm: {
    name: 'Zoho CRM',
    category: 'crm',
    fields: ['region', ...OAUTH_CLIENT],
    regions: ZOHO_REGIONS,
    requiresSignIn: true,
    isFullFeatured: true,
  },
  zohoDesk: {
    name: 'Zoho Desk',
    category: 'support',
    fields: ['region', ...OAUTH_CLIENT],
    regions: ZOHO_REGIONS,
    requiresSignIn: true,
  },
} as const satisfies Record<string, CrmSystemInfo>;

export type CrmSystem = keyof typeof CRM_SYSTEMS;

export const CRM_SYSTEM_IDS = Object.keys(CRM_SYSTEMS) as CrmSystem[];

export function getCrmSystemInfo(system: CrmSystem): CrmSystemInfo {
  return CRM_SYSTEMS[system];
}
