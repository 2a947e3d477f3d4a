import {Rect} from 'react-native-svg';

import {Column, ListSkeleton, Skeleton} from '@shared/components';

export function SetupSkeleton() {
  return (
    <>
      <Column padding="xs">
        <Skeleton height={112}>
          <Rect y={5} width="60%" height={24} rx={8} />
          <Rect y={39} width="68%" height={24} rx={8} />
          <Rect y={76} width="36%" height={12} rx={6} />
          <Rect y={104} width="100%" height={8} rx={4} />
        </Skeleton>
      </Column>
      <ListSkeleton rowCount={5} leading="avatar" />
    </>
  );
}
