import {orderBy} from 'es-toolkit';

import {KEYWORD_SEVERITIES, type Alert} from '@domain';
import {getCustomerName} from '@features/call';
import {i18n} from '@shared/i18n';
import {getFirstName} from '@shared/utils';

export const SEVERITY_STYLES = {
  info: {tone: 'primary', icon: 'information-outline'},
  warning: {tone: 'warning', icon: 'alert-outline'},
  critical: {tone: 'danger', icon: 'alert-octagon-outline'},
} as const;

/** Highest severity first, then newest first. */
export function sortByUrgency(alerts: Alert[]): Alert[] {
  return orderBy(
    alerts,
    [({severity}) => KEYWORD_SEVERITIES.indexOf(severity), 'raisedAt'],
    ['desc', 'desc'],
  );
}

function getSpeakerName({speaker, agentId, agentName, contactName}: Alert, viewerId: string) {
  if (speaker === 'agent') {
    return agentId === viewerId ? i18n.t('alerts.speakers.self') : getFirstName(agentName);
  }
  return speaker === 'customer' && contactName
    ? getFirstName(contactName)
    : i18n.t(`alerts.speakers.${speaker}`);
}

/** "Maya said “guarantee”" */
export function formatAlertHeadline(alert: Alert, viewerId: string): string {
  return i18n.t('alerts.headline', {name: getSpeakerName(alert, viewerId), phrase: alert.phrase});
}

/** "Maya Okafor with Lena Weber" */
export function formatAlertParties(alert: Alert): string {
  const {agentName} = alert;
  return i18n.t('alerts.parties', {agentName, customerName: getCustomerName(alert)});
}
