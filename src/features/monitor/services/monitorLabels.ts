import {getHandlings, type Call, type EpochMs} from '@domain';
import {i18n} from '@shared/i18n';
import {getFirstName} from '@shared/utils';

export const MODE_ICONS = {
  listen: 'headphones',
  whisper: 'account-voice',
  barge: 'account-multiple-plus-outline',
} as const;

/** The interpolation values of the monitor.modes texts. */
export function getPartyNames({agentName, contactName}: Call) {
  return {
    agentName: getFirstName(agentName),
    customerName: contactName ? getFirstName(contactName) : i18n.t('monitor.customer'),
  };
}

/** Returns when the current agent connected. */
export function getTalkStart(call: Call): EpochMs {
  return getHandlings(call).at(-1)?.startedAt ?? call.startedAt;
}
