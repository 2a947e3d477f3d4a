import {useTranslation} from 'react-i18next';

import {usePagedCollection} from '@core/data';
import type {Campaign, CampaignCountName} from '@domain';
import {
  ChipRow,
  EmptyView,
  GroupedList,
  ListSkeleton,
  OptionPicker,
  QueryView,
  ScreenBody,
} from '@shared/components';
import {formatCount, joinDetails} from '@shared/utils';

import {RecipientRow} from './RecipientRow';
import {getRecipientFilters} from '../services/recipientFilters';

const FILTERS: CampaignCountName[] = [
  'delivered',
  'sent',
  'failed',
  'unconfirmed',
  'queued',
  'held',
  'skipped',
  'replied',
  'optedOut',
];

interface RecipientListProps {
  campaign: Campaign;
  filter: CampaignCountName;
  onChangeFilter: (filter: CampaignCountName) => void;
}

export function RecipientList({campaign, filter, onChangeFilter}: RecipientListProps) {
  const {t} = useTranslation();
  const {counts} = campaign;
  const messages = usePagedCollection('messages', {
    where: getRecipientFilters(campaign.id, filter),
  });
  const isFiltered = filter !== 'targeted';
  const everyoneLabel = joinDetails(
    t('campaigns.recipients.everyone'),
    formatCount(counts.targeted),
  );
  const options = FILTERS.filter(name => counts[name] > 0 || name === filter).map(name => ({
    value: name,
    label: joinDetails(t(`campaigns.counts.${name}`), formatCount(counts[name])),
  }));
  const showEveryone = {
    label: t('campaigns.recipients.showEveryone'),
    onPress: () => onChangeFilter('targeted'),
  };

  return (
    <ScreenBody
      layout="fixed"
      toolbar={
        <ChipRow>
          <OptionPicker<CampaignCountName>
            variant="chip"
            icon="filter-variant"
            label={t('campaigns.recipients.filter')}
            options={[{value: 'targeted', label: everyoneLabel}, ...options]}
            value={filter}
            onChange={onChangeFilter}
          />
        </ChipRow>
      }>
      <QueryView
        query={messages}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={
          <EmptyView
            illustration="contacts"
            title={t('campaigns.recipients.emptyTitle')}
            message={t(
              isFiltered ? 'campaigns.recipients.emptyFilter' : 'campaigns.recipients.empty',
            )}
            action={isFiltered ? showEveryone : undefined}
          />
        }>
        {items => (
          <GroupedList
            items={items}
            getKey={({id}) => id}
            renderItem={message => <RecipientRow message={message} campaign={campaign} />}
            onEndReached={messages.loadMore}
            isLoadingMore={messages.isLoadingMore}
          />
        )}
      </QueryView>
    </ScreenBody>
  );
}
