import {useTranslation} from 'react-i18next';

import {combineResults} from '@core/data';
import type {RouteProps} from '@core/registry';
import {usePhoneNumbers, useWorkspace} from '@core/workspace';
import {formatPhone, isWithinBusinessHours, listVoiceNumbers, type BusinessHours} from '@domain';
import {useTargetDirectory} from '@features/routeTargets';
import {
  Badge,
  EmptyView,
  GroupedList,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
} from '@shared/components';
import {useNow} from '@shared/hooks';
import {formatTimezone} from '@shared/utils';

import {formatBusinessHours} from '../formatBusinessHours';

function OpenStateBadge({hours}: {hours: BusinessHours | null}) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const now = useNow();
  return !hours || isWithinBusinessHours(hours, now, timezone) ? (
    <Badge tone="success" label={t('businessHours.open')} />
  ) : (
    <Badge label={t('businessHours.closed')} />
  );
}

export function BusinessHoursScreen({navigation}: RouteProps<'BusinessHours'>) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const query = combineResults({numbers: usePhoneNumbers(), directory: useTargetDirectory()});
  const empty = (
    <EmptyView
      illustration="schedule"
      title={t('businessHours.emptyTitle')}
      message={t('businessHours.emptyMessage')}
      action={{
        label: t('numbers.buy.title'),
        icon: 'plus',
        onPress: () => navigation.navigate('BuyNumber'),
      }}
    />
  );

  return (
    <Screen title={t('businessHours.title')} subtitle={formatTimezone(timezone)} layout="fixed">
      <QueryView
        query={query}
        skeleton={<ListSkeleton rowCount={4} leading="none" />}
        isEmpty={({numbers}) => listVoiceNumbers(numbers).length === 0}
        empty={empty}>
        {({numbers, directory}) => (
          <GroupedList
            items={listVoiceNumbers(numbers)}
            getKey={({id}) => id}
            renderItem={({id, e164, businessHours}) => (
              <ListRow
                title={formatPhone(e164)}
                subtitle={formatBusinessHours(businessHours, directory)}
                trailing={<OpenStateBadge hours={businessHours} />}
                hasChevron
                onPress={() => navigation.navigate('BusinessHoursEditor', {numberId: id})}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
