import {useMessageNotifications} from '../hooks/useMessageNotifications';
import {useOutboxDelivery} from '../hooks/useOutbox';

export function MessagesBackground() {
  useOutboxDelivery();
  useMessageNotifications();
  return null;
}
