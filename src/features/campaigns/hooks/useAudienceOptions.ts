import {useTranslation} from 'react-i18next';

import {useCollection} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';

const LAST_CONTACTED_CRITERIA = (['within', 'notWithin'] as const).flatMap(comparison =>
  [7, 30, 90].map(dayCount => ({comparison, dayCount})),
);

export function useAudienceOptions() {
  const {t} = useTranslation();
  const leadLists = useCollection('leadLists', {orderBy: [['name', 'asc']]}).data ?? [];
  const {dispositions} = useWorkspaceSettings();
  const anyOption = {value: null, label: t('campaigns.audience.any')};

  return {
    leadLists: [anyOption, ...leadLists.map(({id, name}) => ({value: id, label: name}))],
    dispositions: dispositions.map(({id, label}) => ({value: id, label})),
    // An option's value must be a primitive, because it is the key of its row.
    lastContacted: [
      {...anyOption, criterion: null},
      ...LAST_CONTACTED_CRITERIA.map((criterion, index) => ({
        value: index,
        label: t(`campaigns.audience.${criterion.comparison}`, {count: criterion.dayCount}),
        criterion,
      })),
    ],
  };
}
