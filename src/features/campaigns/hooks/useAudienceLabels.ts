import {compact} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useDocument} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import type {AudienceFilter} from '@domain';
import {formatList, getCountryName} from '@shared/utils';

/** Returns one short label for each criterion that filter sets. */
export function useAudienceLabels(filter: AudienceFilter): string[] {
  const {t} = useTranslation();
  const {tags, leadListId, countries, dispositionIds, lastContacted} = filter;
  const leadList = useDocument('leadLists', leadListId).data;
  const dispositionLabels = useWorkspaceSettings()
    .dispositions.filter(({id}) => dispositionIds.includes(id))
    .map(({label}) => label);
  const leadListName =
    leadList === null ? t('campaigns.audience.deletedList') : (leadList?.name ?? '…');

  const labels = compact([
    tags.length > 0 &&
      t('campaigns.audience.tagLabel', {count: tags.length, names: formatList(tags)}),
    leadListId && t('campaigns.audience.leadListLabel', {name: leadListName}),
    formatList(countries.map(getCountryName), 2),
    dispositionIds.length > 0 &&
      t('campaigns.audience.dispositionLabel', {names: formatList(dispositionLabels, 2)}),
    lastContacted &&
      t(`campaigns.audience.${lastContacted.comparison}`, {count: lastContacted.dayCount}),
  ]);
  return labels.length > 0 ? labels : [t('campaigns.audience.everyone')];
}
