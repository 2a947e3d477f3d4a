import {FakeCallAudio} from '@dev/testing/app/fakes/FakeCallAudio';

const TONE_FREQUENCIES_HZ = [660, 880];
const TONE_AMPLITUDE = 0.04;
const TONE_SECONDS = 1;
const CYCLE_SECONDS = 3;

/** Plays the ringtone. A browser has one output, so the route is only recorded. */
export class BrowserCallAudio extends FakeCallAudio {
  private audioContext: AudioContext | null = null;

  constructor() {
    super();
    this.activeTone.subscribe(tone => {
      void this.audioContext?.close();
      this.audioContext = tone && playRingtone();
    });
  }
}

function playRingtone(): AudioContext {
  const context = new AudioContext();
  const {sampleRate} = context;
  const buffer = context.createBuffer(1, CYCLE_SECONDS * sampleRate, sampleRate);
  const samples = Float32Array.from({length: TONE_SECONDS * sampleRate}, (_, index) =>
    TONE_FREQUENCIES_HZ.reduce(
      (sum, hertz) => sum + TONE_AMPLITUDE * Math.sin((2 * Math.PI * hertz * index) / sampleRate),
      0,
    ),
  );
  buffer.copyToChannel(samples, 0);

  const source = new AudioBufferSourceNode(context, {buffer, loop: true});
  source.connect(context.destination);
  source.start();
  return context;
}
