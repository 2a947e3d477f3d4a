import {Circle, Rect} from 'react-native-svg';

import {TodayKpiCardsSkeleton} from '@features/insights';
import {Card, ListSkeleton, Skeleton} from '@shared/components';

export function DashboardSkeleton() {
  return (
    <>
      <Card>
        <Skeleton height={92}>
          <Circle cx={46} cy={46} r={46} />
          <Rect x={108} y={8} width="42%" height={14} rx={7} />
          <Rect x={108} y={31} width="32%" height={10} rx={5} />
          <Rect x={108} y={58} width="54%" height={24} rx={8} />
        </Skeleton>
      </Card>
      <TodayKpiCardsSkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
}
