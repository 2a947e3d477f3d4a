import {Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';

const HEIGHT = 220;
const BAR_HEIGHTS = [56, 104, 148, 168, 124, 92, 136, 112];
const COLUMN_PERCENT = 100 / BAR_HEIGHTS.length;

export function ChartSkeleton() {
  return (
    <Card>
      <Skeleton height={HEIGHT}>
        <Rect y={4} width="36%" height={14} rx={7} />
        {BAR_HEIGHTS.map((barHeight, index) => (
          <Rect
            key={index}
            x={`${(index + 0.15) * COLUMN_PERCENT}%`}
            y={HEIGHT - barHeight}
            width={`${0.7 * COLUMN_PERCENT}%`}
            height={barHeight}
            rx={6}
          />
        ))}
      </Skeleton>
    </Card>
  );
}
