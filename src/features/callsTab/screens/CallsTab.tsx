import {FeatureSlot, SegmentedTabScreen} from '@core/registry';

export function CallsTab() {
  return (
    <SegmentedTabScreen
      tab="Calls"
      actions={<FeatureSlot name="callsHeaderAction" />}
      floatingAction={<FeatureSlot name="floatingAction" />}
    />
  );
}
