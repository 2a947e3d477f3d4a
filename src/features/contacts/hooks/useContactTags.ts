import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import type {ContactTag} from '@domain';

const MAX_LISTED_TAG_COUNT = 500;

/** The workspace's most used tags, ordered by name. */
export function useContactTags(): QueryResult<ContactTag[]> {
  const result = useCollection('contactTags', {
    where: [['contactCount', '>', 0]],
    orderBy: [['contactCount', 'desc']],
    limit: MAX_LISTED_TAG_COUNT,
  });
  const data = useMemo(() => result.data && sortBy(result.data, ['name']), [result.data]);
  return {...result, data};
}
