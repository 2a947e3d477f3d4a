import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, usePlan} from '@core/workspace';
import {listHeldNumbers, type PhoneNumber} from '@domain';
import {useTargetDirectory} from '@features/routeTargets';
import {
  Card,
  EmptyView,
  FloatingActionButton,
  GroupedList,
  QueryView,
  Screen,
  Stat,
  StatRow,
  type ButtonAction,
} from '@shared/components';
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
  const buyAction = {
    label: t('numbers.buy.title'),
    icon: 'plus',
    onPress: () => navigation.navigate('BuyNumber'),
  } satisfies ButtonAction;
  const empty = (
    <EmptyView
      illustration="numbers"
      title={t('numbers.emptyTitle')}
      message={t('numbers.emptyMessage')}
      action={buyAction}
    />
  );

  return (
    <Screen
      title={t('numbers.title')}
      layout="fixed"
      floatingAction={query.data?.numbers.length ? <FloatingActionButton {...buyAction} /> : null}>
      <QueryView query={query} isEmpty={({numbers}) => numbers.length === 0} empty={empty}>
        {({numbers, directory}) => (
          <GroupedList
            header={<UsageCard numbers={numbers} />}
            items={numbers}
            getKey={({id}) => id}
            renderItem={number => <NumberRow number={number} directory={directory} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
