import {range} from 'es-toolkit';

import {IVR_DIGITS, type IvrTree} from '@domain';

import {buildIvrNode} from './calls';

/** A tree filled breadth first, with childCount nested nodes under each. Ids count from "node0". */
export function buildNestedIvrTree(nodeCount: number, childCount: number): IvrTree {
  const nodes = range(nodeCount).map(index => {
    const firstChildIndex = Math.min(index * childCount + 1, nodeCount);
    const childIndexes = range(firstChildIndex, Math.min(firstChildIndex + childCount, nodeCount));
    return buildIvrNode({
      id: `node${index}`,
      name: `Menu ${index}`,
      options: childIndexes.map((childIndex, optionIndex) => ({
        digit: IVR_DIGITS[optionIndex]!,
        target: {type: 'node', id: `node${childIndex}`},
      })),
    });
  });
  return {rootNodeId: 'node0', nodes};
}
