import {isEqual, sumBy} from 'es-toolkit';
import {DateTime} from 'luxon';

import {useCollection, useDocument} from '@core/data';
import {useWorkspace} from '@core/workspace';
import {
  computeIvrOptionShare,
  findIvrNode,
  getIvrVersionId,
  getLocalDate,
  type IvrMenu,
  type IvrOption,
} from '@domain';
import {useNow} from '@shared/hooks';

/** Includes today. */
export const SHARE_DAY_COUNT = 7;

export interface OptionShares {
  callCount: number;
  /** A null option names the node's timeout. Returns null for what callers have not been offered. */
  getShare: (nodeId: string, option: IvrOption | null) => number | null;
}

export function useOptionShares({id, publishedRevision}: IvrMenu): OptionShares {
  const {timezone} = useWorkspace();
  const today = DateTime.fromMillis(useNow(), {zone: timezone});
  const startDate = getLocalDate(today.minus({days: SHARE_DAY_COUNT - 1}).toMillis(), timezone);
  const {data: counts = []} = useCollection('ivrDailyCounts', {
    where: [
      ['menuId', '==', id],
      ['date', '>=', startDate],
    ],
  });
  const versionId = publishedRevision === null ? null : getIvrVersionId(id, publishedRevision);
  const {data: version} = useDocument('ivrVersions', versionId);

  function getShare(nodeId: string, option: IvrOption | null): number | null {
    const publishedNode = version && findIvrNode(version.tree, nodeId);
    const isPublished =
      publishedNode && (!option || publishedNode.options.some(other => isEqual(other, option)));
    return isPublished ? computeIvrOptionShare(counts, nodeId, option?.digit ?? null) : null;
  }

  return {callCount: sumBy(counts, ({callCount = 0}) => callCount), getShare};
}
