import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCommandQuery} from '@core/data';
import {usePlanAction} from '@core/paidFeatures';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, usePlan, useWorkspaceSettings} from '@core/workspace';
import {formatPhone, listHeldNumbers} from '@domain';
import {
  Caption,
  EmptyView,
  GroupedList,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
  Text,
} from '@shared/components';
import {useDebouncedValue} from '@shared/hooks';
import {joinDetails} from '@shared/utils';

import {NumberSearchFields, type NumberSearch} from '../components/NumberSearchFields';
import {PurchaseSheet} from '../components/PurchaseSheet';
import {formatCapabilities, formatMonthlyCost} from '../formatNumberDetails';
import {useNumberPurchase} from '../hooks/useNumberPurchase';

const DEFAULT_FILTERS = {areaCode: '', capabilities: {voice: true, sms: false}};

export function BuyNumberScreen({navigation}: RouteProps<'BuyNumber'>) {
  const {t} = useTranslation();
  const plan = usePlan();
  const planAction = usePlanAction();
  const {data: numbers = []} = usePhoneNumbers();
  const [search, setSearch] = useState<NumberSearch>({
    country: useWorkspaceSettings().defaultCountry,
    ...DEFAULT_FILTERS,
  });
  const offers = useCommandQuery('searchNumbers', useDebouncedValue(search));
  const purchase = useNumberPurchase({
    onPurchased: numberId => navigation.replace('NumberDetail', {numberId}),
    onOfferExpired: offers.retry,
  });
  const limit = plan.limits.numberCount;

  // The purchase in progress may be the one that reaches the limit.
  if (listHeldNumbers(numbers).length >= limit && !purchase.offer) {
    return (
      <Screen title={t('numbers.buy.title')}>
        <EmptyView
          illustration="locked"
          title={t('numbers.buy.limitTitle')}
          message={t('numbers.buy.limitMessage', {count: limit, planName: plan.name})}
          action={planAction}
        />
      </Screen>
    );
  }
  const hasFilters = search.areaCode !== '' || search.capabilities.sms;
  const clearAction = {
    label: t('common.states.clearFilters'),
    onPress: () => setSearch({...search, ...DEFAULT_FILTERS}),
  };
  const empty = (
    <EmptyView
      illustration="search"
      title={t('numbers.buy.emptyTitle')}
      message={t('numbers.buy.emptyMessage')}
      action={hasFilters ? clearAction : undefined}
    />
  );
  return (
    <Screen
      title={t('numbers.buy.title')}
      layout="fixed"
      toolbar={<NumberSearchFields value={search} onChange={setSearch} />}>
      <QueryView query={offers} skeleton={<ListSkeleton leading="none" />} empty={empty}>
        {items => (
          <GroupedList
            items={items}
            getKey={({e164}) => e164}
            onRefresh={offers.retry}
            renderItem={offer => (
              <ListRow
                title={formatPhone(offer.e164)}
                subtitle={joinDetails(offer.locality, formatCapabilities(offer))}
                trailing={
                  <Caption align="right">
                    <Text variant="title" color="primary">
                      {formatMonthlyCost(offer)}
                    </Text>
                    {`\n${t('numbers.buy.perMonth')}`}
                  </Caption>
                }
                onPress={() => purchase.selectOffer(offer)}
              />
            )}
          />
        )}
      </QueryView>
      <PurchaseSheet purchase={purchase} />
    </Screen>
  );
}
