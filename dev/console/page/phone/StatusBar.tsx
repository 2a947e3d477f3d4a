import {useState} from 'react';

import type {PreviewCommand} from '@dev/browser/services/previewProtocol';

import {NotificationDrawer} from './NotificationDrawer';
import type {PreviewControlProps} from './usePreview';
import {Icon} from '../components/Icon';

interface StatusBarProps extends PreviewControlProps {
  phoneName: string;
}

export function StatusBar({phoneName, state, sendCommand}: StatusBarProps) {
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const notificationCount = state.notifications.length + (state.incomingCall ? 1 : 0);

  function sendDrawerCommand(command: PreviewCommand): void {
    setIsDrawerOpen(false);
    sendCommand(command);
  }

  return (
    <>
      <button
        type="button"
        className="status-bar row compact"
        aria-expanded={isDrawerOpen}
        onClick={() => setIsDrawerOpen(!isDrawerOpen)}>
        Notifications
        {notificationCount > 0 && <span className="count">{notificationCount}</span>}
        <Icon name={isDrawerOpen ? 'chevron-up' : 'chevron-down'} />
        <span className="grow" />
        <span aria-hidden>{phoneName}</span>
        <Icon name={state.isAirplaneMode ? 'airplane' : 'wifi'} />
      </button>
      {isDrawerOpen && <NotificationDrawer state={state} sendCommand={sendDrawerCommand} />}
    </>
  );
}
