import {Rect} from 'react-native-svg';

import {MONITOR_MODES} from '@domain';
import {Card, Column, RowsSkeleton, Skeleton} from '@shared/components';
import {radii} from '@shared/theme';

const TRANSCRIPT_HEIGHT = 96;

export function LiveCallSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton height={TRANSCRIPT_HEIGHT}>
        <Rect width="100%" height={TRANSCRIPT_HEIGHT} rx={radii.card} />
      </Skeleton>
      {MONITOR_MODES.map(mode => (
        <Card key={mode} variant="outlined" padding="md">
          <RowsSkeleton rowCount={1} />
        </Card>
      ))}
    </Column>
  );
}
