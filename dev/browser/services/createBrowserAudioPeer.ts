import type {Observable} from '@core/observable';
import type {AudioPeer} from '@core/voice';

export async function createBrowserAudioPeer(
  iceServers: RTCIceServer[],
  isOnline: Observable<boolean>,
): Promise<AudioPeer> {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const microphoneTrack = stream.getAudioTracks()[0]!;
  const connection = new RTCPeerConnection({iceServers});
  connection.addTrack(microphoneTrack, stream);

  const audioElement = Object.assign(new Audio(), {id: 'remote-audio', autoplay: true});
  document.body.append(audioElement);
  connection.addEventListener('track', ({track}) => {
    audioElement.srcObject = new MediaStream([track]);
  });

  // A page cannot drop UDP packets, so airplane mode closes the connection. close() emits no event.
  const unsubscribe = isOnline.subscribe(hasConnection => {
    if (!hasConnection) {
      connection.close();
      connection.dispatchEvent(new Event('connectionstatechange'));
    }
  });

  return {
    connection,
    microphoneTrack,
    close() {
      unsubscribe();
      connection.close();
      microphoneTrack.stop();
      audioElement.remove();
    },
  };
}
