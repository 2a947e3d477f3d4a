import type {ServerFeature} from '../server';
import {claimCallback} from './claimCallback';
import {cancelCallback, rescheduleCallback} from './manageCallback';

export const callbackFeature: ServerFeature = {
  commandHandlers: {cancelCallback, claimCallback, rescheduleCallback},
};
