import type {CallbackErrorCode} from '@domain';

export const callbackErrors: Record<CallbackErrorCode, string> = {
  callbackTaken: 'Someone has already taken care of this callback.',
  callbackCallerWaiting: 'This caller is still on the line, waiting in the queue.',
  callbackReserved: 'This callback belongs to the teammate who scheduled it.',
  callbackOutsideQueue: 'Only members of its queue can take this callback.',
  callbackInPast: 'Pick a time in the future.',
};
