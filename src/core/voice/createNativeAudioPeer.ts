import {cloneDeep} from 'es-toolkit';
import {mediaDevices, RTCPeerConnection} from 'react-native-webrtc';

import type {AudioPeerFactory} from './AudioPeer';

/** react-native-webrtc plays remote audio tracks without a view. */
export const createNativeAudioPeer: AudioPeerFactory = async iceServers => {
  const stream = await mediaDevices.getUserMedia({audio: true});
  try {
    const [microphoneTrack] = stream.getAudioTracks();
    if (!microphoneTrack) {
      throw new Error('getUserMedia returned no audio track');
    }
    // The constructor mutates each ICE server.
    const connection = new RTCPeerConnection({iceServers: cloneDeep(iceServers)});
    connection.addTrack(microphoneTrack, stream);
    return {
      connection,
      microphoneTrack,
      close() {
        connection.close();
        // track.stop() only disables the track; release() frees the native audio source.
        stream.release();
      },
    };
  } catch (error) {
    stream.release();
    throw error;
  }
};
