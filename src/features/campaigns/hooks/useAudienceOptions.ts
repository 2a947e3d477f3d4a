import {compact, union} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {useCollection, useDocument} from '@core/data';
import {useWorkspaceSettings} from '@core/workspace';
import {MAX_AUDIENCE_TAG_COUNT, type AudienceFilter} from '@domain';
import {useContactTags} from '@features/contacts';
import {formatList, getCountryName} from '@shared/utils';

const LAST_CONTACTED_CRITERIA = (['within', 'notWithin'] as const).flatMap(comparison =>
  [7, 30, 90].map(dayCount => ({comparison, dayCount})),
);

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

export function useAudienceOptions(filter: AudienceFilter) {
  const {t} = useTranslation();
  const contactTags = useContactTags().data ?? [];
  const leadLists = useCollection('leadLists', {orderBy: [['name', 'asc']]}).data ?? [];
  const {dispositions} = useWorkspaceSettings();
  const anyOption = {value: null, label: t('campaigns.audience.any')};

  return {
    // A selected tag that no contact has any more stays listed, so that it can be deselected.
    tags: union(
      contactTags.map(({name}) => name),
      filter.tags,
    ).map(tag => ({
      value: tag,
      label: tag,
      description: t('campaigns.audience.contacts', {
        count: contactTags.find(({name}) => name === tag)?.contactCount ?? 0,
      }),
      isDisabled: filter.tags.length >= MAX_AUDIENCE_TAG_COUNT && !filter.tags.includes(tag),
    })),
    leadLists: [anyOption, ...leadLists.map(({id, name}) => ({value: id, label: name}))],
    dispositions: dispositions.map(({id, label}) => ({value: id, label})),
    lastContacted: [
      anyOption,
      ...LAST_CONTACTED_CRITERIA.map(value => ({
        value,
        label: t(`campaigns.audience.${value.comparison}`, {count: value.dayCount}),
      })),
    ],
  };
}
