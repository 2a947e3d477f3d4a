import type {ServerFeature} from '../server';
import {addRecordWrites} from './addRecordWrites';
import {addRollupWrites} from './addRollupWrites';

export const kpiFeature: ServerFeature = {
  callObserver: {
    addWrites(context, change, batch) {
      addRollupWrites(context, change, batch);
      addRecordWrites(context, change, batch);
    },
  },
};
