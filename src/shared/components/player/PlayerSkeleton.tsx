import {Circle, Rect} from 'react-native-svg';

import {radii} from '@shared/theme';

import {Skeleton} from '../feedback/Skeleton';

/** The waveform, time, Play button and speed chip of PlayerControls. */
export function PlayerSkeleton() {
  return (
    <Skeleton height={108}>
      <Rect y={12} width="100%" height={36} rx={radii.input} />
      <Rect y={79} width="20%" height={10} rx={5} />
      <Circle cx="50%" cy={84} r={24} />
      <Rect x="86%" y={68} width="14%" height={32} rx={16} />
    </Skeleton>
  );
}
