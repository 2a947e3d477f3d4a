import {useReminders} from '@core/reminders';
import {useSession} from '@core/session';

import {useAnnouncedAlerts} from '../hooks/useAnnouncedAlerts';
import {formatAlertHeadline, formatAlertParties} from '../services/formatAlert';
import {getLiveCallRoute} from '../services/getLiveCallRoute';

export function AlertNotifications() {
  const {userId} = useSession();
  const {isLoaded, ownAlerts, teamAlerts} = useAnnouncedAlerts();
  const ownReminders = ownAlerts.map(alert => ({
    id: alert.id,
    title: formatAlertHeadline(alert, userId),
    body: alert.advice || alert.excerpt,
    route: {name: 'Call', params: {callId: alert.callId}} as const,
  }));
  const teamReminders = teamAlerts.map(alert => ({
    id: alert.id,
    title: formatAlertHeadline(alert, userId),
    body: formatAlertParties(alert),
    route: getLiveCallRoute(alert.callId),
  }));

  useReminders('keywordAlerts', isLoaded ? [...ownReminders, ...teamReminders] : undefined);
  return null;
}
