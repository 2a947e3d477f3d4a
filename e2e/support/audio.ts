// These functions run inside the page, so they cannot refer to anything else in this module.

declare global {
  interface Window {
    setMicrophoneTone(frequencyHz: number | null): void;
  }
}

/**
 * Replaces the microphone with an oscillator, silent until setMicrophoneTone. This bypasses the
 * browser's noise suppression, which attenuates a steady tone by 20 dB. The tone survives a reload.
 */
export function installToneMicrophone(): void {
  const storageKey = 'microphoneToneHz';
  let source: {context: AudioContext; oscillator: OscillatorNode; output: GainNode} | undefined;

  function createSource() {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context);
    const output = new GainNode(context, {gain: 0});
    oscillator.connect(output);
    oscillator.start();
    return {context, oscillator, output};
  }

  function applyStoredTone(): void {
    const frequencyHz = Number(sessionStorage.getItem(storageKey));
    if (source) {
      source.oscillator.frequency.value = frequencyHz;
      source.output.gain.value = frequencyHz > 0 ? 0.25 : 0;
    }
  }

  window.setMicrophoneTone = frequencyHz => {
    sessionStorage.setItem(storageKey, String(frequencyHz ?? 0));
    applyStoredTone();
  };

  // about:blank is not a secure context and has no mediaDevices.
  if (window.isSecureContext) {
    navigator.mediaDevices.getUserMedia = async () => {
      source ??= createSource();
      applyStoredTone();
      const destination = source.context.createMediaStreamDestination();
      source.output.connect(destination);
      return destination.stream;
    };
  }
}

export function getRemoteStream(): MediaProvider | null | undefined {
  return document.querySelector<HTMLAudioElement>('#remote-audio')?.srcObject;
}

/** Returns the next 4,096 samples of stream. */
export async function recordStream(stream: MediaStream, sampleRate: number): Promise<number[]> {
  const context = new AudioContext({sampleRate});
  const analyser = new AnalyserNode(context, {fftSize: 4096});
  context.createMediaStreamSource(stream).connect(analyser);

  const startupSeconds = 0.1;
  while (context.currentTime < startupSeconds + analyser.fftSize / sampleRate) {
    await new Promise(resolve => setTimeout(resolve, 50));
  }
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  await context.close();
  return [...samples];
}
