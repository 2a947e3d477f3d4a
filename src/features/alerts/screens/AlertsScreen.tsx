import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedCollection} from '@core/data';
import {PaidFeatureGate} from '@core/paidFeatures';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {useWorkspace} from '@core/workspace';
import {ALERT_STATES, type Alert} from '@domain';
import {EmptyView, PagedDayList, Screen, SegmentedControl} from '@shared/components';

import {AcknowledgeAllButton} from '../components/AcknowledgeAllButton';
import {AlertListSkeleton} from '../components/AlertListSkeleton';
import {AlertRow} from '../components/AlertRow';
import {ALERT_PAGE_SIZE, buildAlertQuery} from '../hooks/useOpenAlerts';

export function AlertsScreen({navigation}: RouteProps<'Alerts'>) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const isAdmin = useHasRole('admin');
  const [state, setState] = useState<Alert['state']>('open');
  const query = usePagedCollection('alerts', buildAlertQuery(state), ALERT_PAGE_SIZE);
  const openAlerts = (state === 'open' && query.data) || [];

  const editKeywords = {
    label: t('alerts.editKeywords'),
    onPress: () => navigation.navigate('KeywordRules'),
  };
  const toolbar = (
    <SegmentedControl
      label={t('alerts.title')}
      options={ALERT_STATES.map(value => ({value, label: t(`alerts.states.${value}`)}))}
      value={state}
      onChange={setState}
    />
  );
  const emptyView = (
    <PaidFeatureGate
      feature="monitoring"
      title={t('alerts.locked.title')}
      message={t('alerts.locked.message')}>
      <EmptyView
        illustration="alerts"
        title={t(`alerts.empty.${state}.title`)}
        message={t(`alerts.empty.${state}.message`)}
        action={isAdmin && state === 'open' ? editKeywords : undefined}
      />
    </PaidFeatureGate>
  );

  return (
    <Screen
      title={t('alerts.title')}
      layout="fixed"
      toolbar={toolbar}
      actions={openAlerts.length > 1 && <AcknowledgeAllButton alerts={openAlerts} />}>
      <PagedDayList
        key={state}
        query={query}
        getTime={({raisedAt}) => raisedAt}
        timezone={timezone}
        renderItem={alert => <AlertRow key={alert.id} alert={alert} />}
        skeleton={<AlertListSkeleton />}
        empty={emptyView}
      />
    </Screen>
  );
}
