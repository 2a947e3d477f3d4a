import {waitForAll, type ServerFeature} from '../server';
import {expireDirectMessageClaims} from './expireDirectMessageClaims';
import {retryMessage, sendMessage} from './messageCommands';
import {receiveMessages} from './receiveMessages';
import {recordDeliveryReceipts} from './recordDeliveryReceipts';
import {markThreadRead, markThreadUnread, resolvePossibleOptOut} from './threadCommands';

export * from './messageChanges';
export * from './smsSender';
export * from './submitMessage';

export const messageFeature: ServerFeature = {
  commandHandlers: {
    markThreadRead,
    markThreadUnread,
    resolvePossibleOptOut,
    retryMessage,
    sendMessage,
  },
  handleTelephonyEvents(context, events) {
    const receivedEvents = events.filter(event => event.type === 'sms.received');
    const statusEvents = events.filter(event => event.type === 'sms.status');
    return waitForAll([
      receiveMessages(context, receivedEvents),
      recordDeliveryReceipts(context, statusEvents),
    ]);
  },
  reconcileState: expireDirectMessageClaims,
};
