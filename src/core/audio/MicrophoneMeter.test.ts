import {computeAudioLevel} from './MicrophoneMeter';

it.each([
  [[], 0],
  [[0, 0], 0],
  [[0.1, -0.1], 0.667],
  [[1, -1], 1],
])('maps samples %j to level %d', (samples, expectedLevel) => {
  expect(computeAudioLevel(Float32Array.from(samples))).toBeCloseTo(expectedLevel);
});
