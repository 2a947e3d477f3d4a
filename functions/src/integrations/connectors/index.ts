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
import {chargebee} from './chargebee';
import {chatwoot} from './chatwoot';
import {civiCrm} from './civiCrm';
import {copper} from './copper';
import {dixa} from './dixa';
import {dolibarr} from './dolibarr';
import {dynamics365} from './dynamics365';
import {engageBay} from './engageBay';
import {erpNext} from './erpNext';
import {espoCrm} from './espoCrm';
import {frappeCrm} from './frappeCrm';
import {front} from './front';
import {highLevel} from './highLevel';
import {hubspot} from './hubspot';
import {intercom} from './intercom';
import {invoiceNinja} from './invoiceNinja';
import {invoiceShelf} from './invoiceShelf';
import {jobAdder} from './jobAdder';
import {keap} from './keap';
import {kimai} from './kimai';
import {klaviyo} from './klaviyo';
import {kommo} from './kommo';
import {libredesk} from './libredesk';
import {mautic} from './mautic';
import {monday} from './monday';
import {moneybird} from './moneybird';
import {moySklad} from './moySklad';
import {notion} from './notion';
import {odoo} from './odoo';
import {onePageCrm} from './onePageCrm';
import {pipedrive} from './pipedrive';
import {rapidPro} from './rapidPro';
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
  chargebee,
  chatwoot,
  civiCrm,
  copper,
  dixa,
  dolibarr,
  dynamics365,
  engageBay,
  erpNext,
  espoCrm,
  frappeCrm,
  front,
  highLevel,
  hubspot,
  intercom,
  invoiceNinja,
  invoiceShelf,
  jobAdder,
  keap,
  kimai,
  klaviyo,
  kommo,
  libredesk,
  mautic,
  monday,
  moneybird,
  moySklad,
  notion,
  odoo,
  onePageCrm,
  pipedrive,
  rapidPro,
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
