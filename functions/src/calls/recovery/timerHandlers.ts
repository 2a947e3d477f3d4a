import {expireCallDeadlines} from './expireCallDeadlines';
import {routeWaitingCalls} from '../../routing';
import {getCollection, type DocumentHandler} from '../../server';
import {loadBatchedSnapshot} from '../batchedRequests';
import type {CallTimerName} from '../effects/callTimers';
import {processCallEvents} from '../effects/runCallEffects';
import {sendOutbox} from '../effects/sendOutbox';

export const callTimerHandlers: Record<CallTimerName, DocumentHandler> = {
  async expireCallDeadlines(context, callId) {
    const callRef = getCollection(context, 'calls').doc(callId);
    const call = (await loadBatchedSnapshot(context, callRef)).data();
    if (call && (await expireCallDeadlines(context, call))) {
      await routeWaitingCalls(context);
    }
  },

  async retryCallCommands(context, callId) {
    const snapshot = await getCollection(context, 'commandOutboxes').doc(callId).get();
    const outbox = snapshot.data();
    const call = outbox && (await getCollection(context, 'calls').doc(callId).get()).data();
    if (!outbox || !call || !snapshot.updateTime) {
      return;
    }
    const events = await sendOutbox(context, call, {...outbox, updateTime: snapshot.updateTime});
    if (await processCallEvents(context, callId, events)) {
      await routeWaitingCalls(context);
    }
  },
};
