import {Circle, Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';

export function ContactSummarySkeleton() {
  return (
    <Card>
      <Skeleton height={212}>
        <Circle cx="50%" cy={36} r={36} />
        <Rect x="30%" y={88} width="40%" height={20} rx={8} />
        <Rect x="36%" y={120} width="28%" height={12} rx={6} />
        <Rect y={162} width="48%" height={50} rx={25} />
        <Rect x="52%" y={162} width="48%" height={50} rx={25} />
      </Skeleton>
    </Card>
  );
}
