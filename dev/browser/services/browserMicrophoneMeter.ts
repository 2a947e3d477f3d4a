import {once} from 'es-toolkit';

import {computeAudioLevel, type MicrophoneMeter} from '@core/audio';

const METER_INTERVAL_MS = 100;

export const browserMicrophoneMeter: MicrophoneMeter = {
  async startMetering(onLevel) {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);

    const samples = new Float32Array(analyser.fftSize);
    const intervalId = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onLevel(computeAudioLevel(samples));
    }, METER_INTERVAL_MS);

    return once(() => {
      clearInterval(intervalId);
      stream.getTracks().forEach(track => track.stop());
      void context.close();
    });
  },
};
