import type {SystemRequest} from '@dev/browser/services/previewProtocol';

import type {PreviewControlProps} from './usePreview';
import {Button} from '../components/Button';

const SYSTEM_REQUEST_TITLES: Record<SystemRequest['type'], string> = {
  openSettings: 'The app opened system settings',
  openUrl: 'The app opened a link',
  openPhoneDialer: 'The app opened the phone’s dialer',
  shareText: 'The app opened the share sheet',
};

function NotificationText({title, body}: {title: string; body: string}) {
  return (
    <span>
      <strong>{title}</strong>
      <span className="caption">{body}</span>
    </span>
  );
}

export function NotificationDrawer({state, sendCommand}: PreviewControlProps) {
  const {incomingCall, notifications, foregroundService, systemRequests} = state;
  const systemRequest = systemRequests.at(-1);
  return (
    <div className="drawer stack compact">
      {incomingCall && (
        <div className="notification stack compact">
          <NotificationText {...incomingCall} />
          <div className="button-row">
            <Button
              variant="danger"
              onClick={() => sendCommand({type: 'pressCallAction', action: 'decline'})}>
              {incomingCall.declineLabel}
            </Button>
            <Button
              variant="success"
              onClick={() => sendCommand({type: 'pressCallAction', action: 'answer'})}>
              {incomingCall.answerLabel}
            </Button>
          </div>
        </div>
      )}
      {notifications.map(({id, title, body}) => (
        <button
          key={id}
          type="button"
          className="notification"
          onClick={() => sendCommand({type: 'pressNotification', id})}>
          <NotificationText title={title} body={body} />
        </button>
      ))}
      {!incomingCall && notifications.length === 0 && <p className="empty">No new notifications</p>}
      {foregroundService && (
        <div className="notification">
          <NotificationText {...foregroundService} />
        </div>
      )}
      {systemRequest && (
        <div className="notification">
          <NotificationText
            title={SYSTEM_REQUEST_TITLES[systemRequest.type]}
            body={systemRequest.value}
          />
        </div>
      )}
    </div>
  );
}
