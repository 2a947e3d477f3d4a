import {useCollection} from '@core/data';
import {isIntegrationActive} from '@domain';

export function useActiveIntegrations() {
  const query = useCollection('integrations', {});
  return {...query, data: query.data?.filter(isIntegrationActive)};
}
