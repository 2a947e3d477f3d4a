import {useOpenRoute} from '@core/registry';

export function useOpenCallsTab(): (segment: 'queue' | 'live') => void {
  const openRoute = useOpenRoute();
  return segment => openRoute({name: 'Tabs', params: {screen: 'Calls', params: {segment}}});
}
