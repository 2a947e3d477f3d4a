import {useEffect} from 'react';

import {carrier} from '../clients';

async function connectToLeg(connection: RTCPeerConnection, legId: string): Promise<void> {
  connection.addTransceiver('audio', {direction: 'recvonly'});
  await connection.setLocalDescription();
  const response = await fetch(carrier.getLegAudioUrl(legId), {
    method: 'POST',
    headers: {'Content-Type': 'application/sdp'},
    body: connection.localDescription?.sdp,
  });
  if (!response.ok) {
    throw new Error(`Audio request for legId ${legId} returned ${response.status}`);
  }
  const sdp = await response.text();
  if (connection.signalingState !== 'closed') {
    await connection.setRemoteDescription({type: 'answer', sdp});
  }
}

/** Plays what the leg hears through the computer's speakers. A null legId plays nothing. */
export function useLegAudio(legId: string | null): void {
  useEffect(() => {
    if (legId === null) {
      return;
    }
    const audio = Object.assign(new Audio(), {autoplay: true});
    const connection = new RTCPeerConnection();
    connection.ontrack = ({track}) => (audio.srcObject = new MediaStream([track]));
    void connectToLeg(connection, legId);
    return () => connection.close();
  }, [legId]);
}
