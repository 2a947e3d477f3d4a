import {once} from 'es-toolkit';
import {AudioModule} from 'expo-audio';

import {computeAudioLevel, type MicrophoneMeter} from './MicrophoneMeter';

const STREAM_OPTIONS = {sampleRate: 16_000, channels: 1, encoding: 'float32'};

export const nativeMicrophoneMeter: MicrophoneMeter = {
  async startMetering(onLevel) {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener('audioStreamBuffer', ({data}) =>
      onLevel(computeAudioLevel(new Float32Array(data))),
    );
    const stopMetering = once(() => {
      subscription.remove();
      stream.stop();
      stream.release();
    });

    try {
      await stream.start();
      return stopMetering;
    } catch (error) {
      stopMetering();
      throw error;
    }
  },
};
