import type {Page} from '@playwright/test';

interface PeerWindow extends Window {
  receivedAudio?: AnalyserNode;
}

export interface BrowserPeerOptions {
  url: string;
  token?: string;
  /** The page sends a -12 dBFS tone at this frequency. Null makes it receive only. */
  frequencyHz: number | null;
}

/** Connects a bare RTCPeerConnection in page to the carrier, without the app. */
export async function connectBrowserPeer(page: Page, options: BrowserPeerOptions): Promise<void> {
  await page.evaluate(async ({url, token, frequencyHz}) => {
    const audioContext = new AudioContext();
    const connection = new RTCPeerConnection();
    if (frequencyHz === null) {
      connection.addTransceiver('audio', {direction: 'recvonly'});
    } else {
      const oscillator = new OscillatorNode(audioContext, {frequency: frequencyHz});
      const destination = audioContext.createMediaStreamDestination();
      oscillator.connect(new GainNode(audioContext, {gain: 0.25})).connect(destination);
      oscillator.start();
      connection.addTrack(destination.stream.getTracks()[0]!, destination.stream);
    }
    await connection.setLocalDescription();
    const response = await fetch(url, {
      method: 'POST',
      headers: {authorization: `Bearer ${token}`, 'content-type': 'application/sdp'},
      body: connection.localDescription!.sdp,
    });
    await connection.setRemoteDescription({type: 'answer', sdp: await response.text()});

    const stream = new MediaStream(connection.getReceivers().map(({track}) => track));
    // Chromium decodes a remote stream only while a media element plays it.
    const audio = Object.assign(new Audio(), {srcObject: stream, autoplay: true});
    const receivedAudio = new AnalyserNode(audioContext, {fftSize: 8192, smoothingTimeConstant: 0});
    audioContext.createMediaStreamSource(stream).connect(receivedAudio);
    Object.assign(window, {connection, audio, receivedAudio});
  }, options);
}

/** Returns the level of frequencyHz, in dBFS, in the audio that the page receives now. */
export function measureBrowserLevel(page: Page, frequencyHz: number): Promise<number> {
  return page.evaluate(targetHz => {
    // AnalyserNode reports a full-scale sine at this level because of its Blackman window.
    const FULL_SCALE_DB = -13.6;
    const analyser = (window as PeerWindow).receivedAudio!;
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    const binIndex = Math.round((targetHz * analyser.fftSize) / analyser.context.sampleRate);
    return levels[binIndex]! - FULL_SCALE_DB;
  }, frequencyHz);
}
