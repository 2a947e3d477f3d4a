import type {VoiceSession} from '@domain';

import type {PeerConnection} from './AudioPeer';

/** An unreachable ICE server delays completion, so the offer goes out with what has arrived. */
export const ICE_GATHERING_TIMEOUT_MS = 1_000;

/**
 * Returns the SDP offer. The protocol has no trickle ICE, so candidates from session.iceServers
 * must be in it. Without ICE servers, the carrier learns the address from the connectivity checks.
 */
export async function createOffer(
  connection: PeerConnection,
  session: VoiceSession,
): Promise<string> {
  await connection.setLocalDescription();
  if (session.iceServers.length > 0) {
    await waitForIceGathering(connection);
  }
  if (!connection.localDescription) {
    throw new Error('localDescription is null after setLocalDescription');
  }
  return connection.localDescription.sdp;
}

/** Returns the SDP answer. */
export async function postOffer(
  session: VoiceSession,
  offer: string,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(session.url, {
    method: 'POST',
    headers: {Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/sdp'},
    body: offer,
    // The types of Papa Parse load Node's AbortSignal, which differs from React Native's.
    signal: signal as RequestInit['signal'],
  });
  if (!response.ok) {
    throw new Error(`The SDP offer was rejected with HTTP status ${response.status}`);
  }
  return response.text();
}

function waitForIceGathering(connection: PeerConnection): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, ICE_GATHERING_TIMEOUT_MS);
    const resolveIfComplete = () => {
      if (connection.iceGatheringState === 'complete') {
        clearTimeout(timeoutId);
        resolve();
      }
    };
    connection.addEventListener('icegatheringstatechange', resolveIfComplete);
    resolveIfComplete();
  });
}
