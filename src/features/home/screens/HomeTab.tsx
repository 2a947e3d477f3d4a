import {useFeatures} from '@core/registry';

import {AgentHomeScreen} from './AgentHomeScreen';

export function HomeTab() {
  return useFeatures()
    .flatMap(({homeOverride}) => homeOverride ?? [])
    .reduceRight((fallback, Override) => <Override>{fallback}</Override>, <AgentHomeScreen />);
}
