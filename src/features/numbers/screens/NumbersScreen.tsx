import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, usePlan} from '@core/workspace';
import {listHeldNumbers, type PhoneNumber} from '@domain';
import {RoutingListScreen, useTargetDirectory} from '@features/routeTargets';
import {Card, ListSkeleton, Stat, StatRow, StatsSkeleton} from '@shared/components';
import {NO_DATA} from '@shared/utils';

import {NumberRow} from '../components/NumberRow';
import {formatMonthlyCost} from '../formatNumberDetails';

function UsageCard({numbers}: {numbers: PhoneNumber[]}) {
  const {t} = useTranslation();
  const limit = usePlan().limits.numberCount;
  const heldNumbers = listHeldNumbers(numbers);
  return (
    <Card>
      <StatRow>
        <Stat
          value={t('numbers.usage', {used: heldNumbers.length, limit})}
          label={t('numbers.usageLabel')}
        />
        <Stat
          value={formatMonthlyCost(...heldNumbers) || NO_DATA}
          label={t('numbers.totalLabel')}
        />
      </StatRow>
    </Card>
  );
}

export function NumbersScreen({navigation}: RouteProps<'Numbers'>) {
  const {t} = useTranslation();
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  return (
    <RoutingListScreen
      title={t('numbers.title')}
      query={query}
      getItems={({numbers}) => numbers}
      renderHeader={numbers => <UsageCard numbers={numbers} />}
      renderItem={(number, {directory}) => <NumberRow number={number} directory={directory} />}
      skeleton={
        <>
          <StatsSkeleton statCount={2} />
          <ListSkeleton rowCount={4} />
        </>
      }
      empty={{
        illustration: 'numbers',
        title: t('numbers.emptyTitle'),
        message: t('numbers.emptyMessage'),
      }}
      createAction={{
        label: t('numbers.buy.title'),
        onPress: () => navigation.navigate('BuyNumber'),
      }}
    />
  );
}
