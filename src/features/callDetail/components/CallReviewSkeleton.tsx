import {Circle, Rect} from 'react-native-svg';

import {Card, PlayerSkeleton, Skeleton} from '@shared/components';

const LINE_HEIGHT = 56;
const LINE_WIDTHS = ['90%', '65%', '80%'];

export function TranscriptSkeleton() {
  return (
    <Card>
      <Skeleton height={LINE_WIDTHS.length * LINE_HEIGHT - 20}>
        {LINE_WIDTHS.flatMap((width, index) => [
          <Rect key={`speaker${index}`} y={index * LINE_HEIGHT} width="24%" height={10} rx={5} />,
          <Rect
            key={`text${index}`}
            y={index * LINE_HEIGHT + 20}
            width={width}
            height={13}
            rx={6}
          />,
        ])}
      </Skeleton>
    </Card>
  );
}

export function CallReviewSkeleton() {
  return (
    <>
      <Card>
        <Skeleton height={126}>
          <Circle cx={20} cy={20} r={20} />
          <Rect x={52} y={4} width="38%" height={13} rx={6} />
          <Rect x={52} y={26} width="58%" height={10} rx={5} />
          <Rect y={54} width={76} height={24} rx={12} />
          <Rect y={90} width={116} height={36} rx={18} />
        </Skeleton>
      </Card>
      <Card>
        <PlayerSkeleton />
      </Card>
      <TranscriptSkeleton />
    </>
  );
}
