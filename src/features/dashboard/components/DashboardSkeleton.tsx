import {CardSkeleton, ListSkeleton, StatsSkeleton} from '@shared/components';

export function DashboardSkeleton() {
  return (
    <>
      <CardSkeleton height={92} />
      <StatsSkeleton statCount={2} />
      <StatsSkeleton statCount={2} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
