import {randomInt} from 'node:crypto';

import {mulaw} from 'alawmulaw';
import {attempt, withTimeout} from 'es-toolkit';
import type {PeerConnection, Track} from 'node-datachannel';

import {TelephonyError} from '@functions/telephony';

import {JitterBuffer} from './JitterBuffer';
import type {MediaConnection} from './MediaConnection';
import {buildPcmuPacket, PCMU_PAYLOAD_TYPE, readPcmuPayload} from './rtp';
import {loadWebRtcModule, retainTrack} from './webRtcModule';
import {fromInt16Samples, toInt16Samples} from '../audio/pcm';

const ICE_GATHERING_TIMEOUT_MS = 5000;
const CLOSED_STATES = ['disconnected', 'failed', 'closed'];

function createMediaConnection(
  peer: PeerConnection,
  track: Track,
  {ssrc, isPeerSending}: {ssrc: number; isPeerSending: boolean},
): MediaConnection {
  const jitterBuffer = new JitterBuffer();
  let sentPacketCount = 0;
  let isClosed = false;
  peer.onStateChange(state => {
    isClosed = CLOSED_STATES.includes(state);
  });
  track.onMessage(packet => {
    const payload = readPcmuPayload(packet);
    if (payload) {
      jitterBuffer.addPayload(payload);
    }
  });
  return {
    isPeerSending,
    getState() {
      if (isClosed) {
        return 'closed';
      }
      return track.isOpen() ? 'connected' : 'connecting';
    },
    readFrame() {
      const frame = jitterBuffer.readFrame();
      return frame && fromInt16Samples(mulaw.decode(frame));
    },
    sendFrame(samples) {
      const packet = buildPcmuPacket(
        mulaw.encode(toInt16Samples(samples)),
        sentPacketCount++,
        ssrc,
      );
      // A native thread can close the track after getState, and sending then throws.
      attempt(() => track.sendMessageBinary(packet));
    },
    close() {
      track.close();
      peer.close();
    },
  };
}

/** Answers an SDP offer with one PCMU track on bindAddress. */
export async function answerOffer(offer: string, bindAddress: string) {
  const mid = /^m=audio [\s\S]*?^a=mid:(\S+)/m.exec(offer)?.[1];
  if (mid === undefined || !offer.includes('PCMU/8000')) {
    throw new TelephonyError('refused', 'The SDP offer must have an audio section with PCMU/8000');
  }
  const {Audio, PeerConnection} = await loadWebRtcModule();
  const ssrc = randomInt(1, 2 ** 31);
  const isPeerSending = !/^a=recvonly/m.test(offer);
  const audio = new Audio(mid, isPeerSending ? 'SendRecv' : 'SendOnly');
  audio.addAudioCodec(PCMU_PAYLOAD_TYPE, 'PCMU/8000');
  audio.addSSRC(ssrc, 'carrier', 'carrier', 'audio');

  const peer = new PeerConnection('carrier', {iceServers: [], bindAddress});
  const track = retainTrack(peer.addTrack(audio));
  const connection = createMediaConnection(peer, track, {ssrc, isPeerSending});
  const gathering = new Promise<void>(resolve =>
    peer.onGatheringStateChange(state => state === 'complete' && resolve()),
  );
  try {
    // Without remote candidates, packets go only to an address that has passed an ICE check.
    peer.setRemoteDescription(offer.replace(/^a=(end-of-)?candidate.*\r?\n/gm, ''), 'offer');
    await withTimeout(() => gathering, ICE_GATHERING_TIMEOUT_MS);
    return {connection, answer: peer.localDescription()!.sdp};
  } catch (error) {
    connection.close();
    throw new TelephonyError('refused', `The SDP offer could not be answered: ${error}`);
  }
}
