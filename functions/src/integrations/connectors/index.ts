import type {CrmSystem, CrmValues} from '@domain';

import type {Connector, ConnectorDefinition} from '../engine';
import {activeCampaign} from './activeCampaign';
import {agileCrm} from './agileCrm';
import {airtable} from './airtable';
import {akaunting} from './akaunting';
import {attio} from './attio';
import {bigCommerce} from './bigCommerce';
import {bitrix24} from './bitrix24';
import {braintree} from './braintree';
import {brevo} from './brevo';
import {capsule} from './capsule';
import {chargebee} from './chargebee';
import {chatwoot} from './chatwoot';
import {civiCrm} from './civiCrm';
import {close} from './close';
import {copper} from './copper';
import {dixa} from './dixa';
import {dynamics365} from './dynamics365';
import {erpNext} from './erpNext';
import {espoCrm} from './espoCrm';
import {frappeCrm} from './frappeCrm';
import {freshdesk} from './freshdesk';
import {front} from './front';
import {highLevel} from './highLevel';
import {hubspot} from './hubspot';
import {intercom} from './intercom';
import {invoiceShelf} from './invoiceShelf';
import {jobAdder} from './jobAdder';
import {keap} from './keap';
import {kimai} from './kimai';
import {klaviyo} from './klaviyo';
import {kommo} from './kommo';
import {mautic} from './mautic';
import {monday} from './monday';
import {moneybird} from './moneybird';
import {notion} from './notion';
import {odoo} from './odoo';
import {onePageCrm} from './onePageCrm';
import {pipedrive} from './pipedrive';
import {respondIo} from './respondIo';
import {retailCrm} from './retailCrm';
import {saleor} from './saleor';
import {salesflare} from './salesflare';
import {salesforce} from './salesforce';
import {sendGrid} from './sendGrid';
import {serviceNow} from './serviceNow';
import {shopify} from './shopify';
import {shopware} from './shopware';
import {square} from './square';
import {stripe} from './stripe';
import {suiteCrm} from './suiteCrm';
import {teamleader} from './teamleader';
import {twenty} from './twenty';
import {vendure} from './vendure';
import {wooCommerce} from './wooCommerce';
import {zendesk} from './zendesk';
import {zohoCrm} from './zohoCrm';
import {zohoDesk} from './zohoDesk';

const CONNECTORS: {[System in CrmSystem]: Connector<System>} = {
  activeCampaign,
  agileCrm,
  airtable,
  akaunting,
  attio,
  bigCommerce,
  bitrix24,
  braintree,
  brevo,
  capsule,
  chargebee,
  chatwoot,
  civiCrm,
  close,
  copper,
  dixa,
  dynamics365,
  erpNext,
  espoCrm,
  frappeCrm,
  freshdesk,
  front,
  highLevel,
  hubspot,
  intercom,
  invoiceShelf,
  jobAdder,
  keap,
  kimai,
  klaviyo,
  kommo,
  mautic,
  monday,
  moneybird,
  notion,
  odoo,
  onePageCrm,
  pipedrive,
  respondIo,
  retailCrm,
  saleor,
  salesflare,
  salesforce,
  sendGrid,
  serviceNow,
  shopify,
  shopware,
  square,
  stripe,
  suiteCrm,
  teamleader,
  twenty,
  vendure,
  wooCommerce,
  zendesk,
  zohoCrm,
  zohoDesk,
};

/** The values passed to the result must have passed buildCrmValuesSchema(system). */
export function getConnector(system: CrmSystem): ConnectorDefinition<CrmValues> {
  return CONNECTORS[system];
}
