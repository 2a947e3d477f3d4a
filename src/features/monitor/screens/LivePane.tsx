import {useNavigation, useRoute} from '@react-navigation/native';
import {groupBy, partition, sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import {PaidFeatureGate} from '@core/paidFeatures';
import type {TabScreenProps} from '@core/registry';
import {sortByUrgency, useOpenAlerts} from '@features/alerts';
import {EmptyView, GroupedList, ListSkeleton, QueryView} from '@shared/components';

import {LiveCallRow} from '../components/LiveCallRow';
import {LiveCallSheet} from '../components/LiveCallSheet';
import {useLiveCalls} from '../hooks/useLiveCalls';
import {getTalkStart} from '../services/monitorLabels';

function LiveCallList({onSelect}: {onSelect: (callId: string) => void}) {
  const {t} = useTranslation();
  const query = useLiveCalls();
  const {data: openAlerts = []} = useOpenAlerts();
  const alertsByCallId = groupBy(sortByUrgency(openAlerts), ({callId}) => callId);
  const [alertedCalls, otherCalls] = partition(
    sortBy(query.data ?? [], [getTalkStart]),
    ({id}) => id in alertsByCallId,
  );

  const emptyView = (
    <EmptyView
      illustration="queue"
      title={t('monitor.empty.title')}
      message={t('monitor.empty.message')}
    />
  );

  return (
    <QueryView query={query} skeleton={<ListSkeleton leading="avatar" />} empty={emptyView}>
      {() => (
        <GroupedList
          sections={[
            {title: t('monitor.sections.alerted'), count: alertedCalls.length, items: alertedCalls},
            {title: t('monitor.sections.other'), count: otherCalls.length, items: otherCalls},
          ]}
          getKey={({id}) => id}
          renderItem={call => (
            <LiveCallRow
              call={call}
              alerts={alertsByCallId[call.id]}
              onPress={() => onSelect(call.id)}
            />
          )}
        />
      )}
    </QueryView>
  );
}

export function LivePane() {
  const {t} = useTranslation();
  const {params} = useRoute<TabScreenProps<'Calls'>['route']>();
  const navigation = useNavigation<TabScreenProps<'Calls'>['navigation']>();
  // The sheet is outside the gate, so that a supervisor can still leave a call after a downgrade.
  return (
    <>
      <PaidFeatureGate
        feature="monitoring"
        title={t('monitor.locked.title')}
        message={t('monitor.locked.message')}>
        <LiveCallList onSelect={callId => navigation.setParams({callId})} />
      </PaidFeatureGate>
      <LiveCallSheet
        callId={params?.callId}
        onClose={() => navigation.setParams({callId: undefined})}
      />
    </>
  );
}
