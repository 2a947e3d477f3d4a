import {buildVoiceSession} from '@dev/builders/voiceSession';
import {TEST_TIME} from '@dev/builders/workspace';
import type {AgentPresence, Call} from '@domain';

import type {AppFixtureOptions} from './createAppFixture';
import {renderApp} from './renderApp';
import {advanceTime, applyChange} from './renderWithFixture';

/** Covers the delay before a finished call's screen closes. */
const SCREEN_CLOSE_MS = 100;

type Activity = AgentPresence['activity'];

/** Renders the app for an available agent, then assigns the call as the server would. */
export async function renderAppWithCall(
  activity: Activity,
  call: Call,
  options?: AppFixtureOptions,
) {
  const heartbeats = {maya: {deviceId: 'device-1', deviceName: 'Work phone', at: TEST_TIME}};
  const app = await renderApp({
    member: {status: 'available', requestedStatus: 'available'},
    ...options,
    documents: {heartbeats, ...options?.documents},
    commands: {
      answerCall: () => buildVoiceSession('answer'),
      reconnectCall: () => buildVoiceSession('reconnect'),
      ...options?.commands,
    },
  });

  async function commitCall(nextActivity: Activity, nextCall: Call) {
    await applyChange(() => {
      app.backend.setDocument('calls', nextCall.id, nextCall);
      app.backend.updateDocument('users', 'maya', {
        activity: nextActivity,
        activeCallId: nextActivity && nextCall.id,
      });
    });
    await advanceTime(SCREEN_CLOSE_MS);
  }

  await commitCall(activity, call);
  return {...app, commitCall};
}
