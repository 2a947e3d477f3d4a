import {SegmentedTabScreen} from '@core/registry';

export function MessagesTab() {
  return <SegmentedTabScreen tab="Messages" />;
}
