import {Rect} from 'react-native-svg';

import {Card, Skeleton} from '@shared/components';
import {radii} from '@shared/theme';

const COLUMN_OFFSETS = ['0%', '25%', '50%', '75%'];

export function CampaignProgressSkeleton() {
  return (
    <Card>
      <Skeleton height={120}>
        <Rect width={40} height={40} rx={radii.input} />
        <Rect x={52} y={4} width="42%" height={13} rx={6} />
        <Rect x={52} y={26} width="30%" height={10} rx={5} />
        <Rect y={52} width="100%" height={8} rx={4} />
        {COLUMN_OFFSETS.flatMap(x => [
          <Rect key={`value${x}`} x={x} y={76} width="13%" height={22} rx={8} />,
          <Rect key={`label${x}`} x={x} y={108} width="19%" height={10} rx={5} />,
        ])}
      </Skeleton>
    </Card>
  );
}
