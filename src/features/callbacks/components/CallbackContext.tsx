import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useCurrentUser} from '@core/workspace';
import {canManageCallback, getAgentHandling, type Callback} from '@domain';
import {getCustomerTimezone} from '@features/call';
import {Caption, Card, Icon, Row, Text} from '@shared/components';
import {formatTimeOfDay, getDeviceTimezone, getTimezoneCity} from '@shared/utils';

import {useCallbackNow} from '../hooks/useOpenCallbacks';

function CustomerTime({timezone}: {timezone: string}) {
  const {t} = useTranslation();
  const now = useCallbackNow();
  const time = formatTimeOfDay(now, timezone);
  if (time === formatTimeOfDay(now, getDeviceTimezone())) {
    return null;
  }
  return (
    <Row gap="sm">
      <Icon name="earth" size={18} color="textSecondary" />
      <Caption>{t('callbacks.localTime', {time, city: getTimezoneCity(timezone)})}</Caption>
    </Row>
  );
}

/** What the agent needs before calling: the wrap-up note and the customer's local time. */
export function CallbackContext({callback}: {callback: Callback}) {
  const {t} = useTranslation();
  const {ownerId, sourceCallId, contactId} = callback;
  // The same members may read the source call: the agent who handled it, and supervisors.
  const canReadCall = canManageCallback(callback, useCurrentUser());
  const {data: call} = useDocument('calls', canReadCall ? sourceCallId : null);
  const {data: contact} = useDocument('contacts', contactId);
  const timezone = getCustomerTimezone(callback.contactPhone, contact);
  const note = call && ownerId ? getAgentHandling(call, ownerId)?.note : null;
  return (
    <>
      {note ? (
        <Card variant="inset" gap="xs">
          <Text variant="label" color="textSecondary">
            {t('callbacks.note')}
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      {timezone !== null && <CustomerTime timezone={timezone} />}
    </>
  );
}
