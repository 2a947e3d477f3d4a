import {Rect} from 'react-native-svg';

import {Skeleton} from '@shared/components';
import {radii} from '@shared/theme';

export function ThreadSkeleton() {
  return (
    <Skeleton height={236}>
      <Rect x="30%" y={0} width="70%" height={80} rx={radii.bubble} />
      <Rect x={0} y={108} width="65%" height={60} rx={radii.bubble} />
      <Rect x="50%" y={196} width="50%" height={40} rx={radii.bubble} />
    </Skeleton>
  );
}
