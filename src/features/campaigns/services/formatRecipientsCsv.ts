import {formatCsv, isMessageInThread, type Message} from '@domain';
import {i18n} from '@shared/i18n';
import {formatTimezone, getWallClock} from '@shared/utils';

const COLUMNS = [
  'name',
  'phone',
  'state',
  'reason',
  'sentAt',
  'replied',
  'optedOut',
  'body',
] as const;

function formatBoolean(value: boolean): string {
  return i18n.t(value ? 'campaigns.export.yes' : 'campaigns.export.no');
}

export function formatRecipientsCsv(messages: Message[], timezone: string): string {
  return formatCsv([
    COLUMNS.map(column =>
      i18n.t(`campaigns.export.columns.${column}`, {timezone: formatTimezone(timezone)}),
    ),
    ...messages.map(message => [
      message.contactName,
      message.phone,
      i18n.t(`messages.states.${message.state}`),
      message.reason && i18n.t(`messages.reasons.${message.reason}`),
      isMessageInThread(message)
        ? getWallClock(message.at, timezone, 'datetime').replace('T', ' ')
        : null,
      formatBoolean(message.hasReply),
      formatBoolean(message.hasOptOut),
      message.body,
    ]),
  ]);
}
