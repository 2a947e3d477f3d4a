import {useTranslation} from 'react-i18next';

import {usePagedCollection} from '@core/data';
import type {RouteProps} from '@core/registry';
import {useHasRole} from '@core/session';
import {useWorkspace, useWorkspaceSettings} from '@core/workspace';
import type {KpiRecord} from '@domain';
import {CallingBlockBanner, useStartCall} from '@features/call';
import {getDispositionLabel} from '@features/history';
import {EmptyView, ListSkeleton, PagedDayList, Screen} from '@shared/components';

import {KpiRecordRow} from '../components/KpiRecordRow';
import {useFilterLabels} from '../hooks/useFilterLabels';
import {buildRecordQuery} from '../services/kpiQueries';

/** Lists the calls behind one figure, newest first. */
export function KpiCallsScreen({route, navigation}: RouteProps<'KpiCalls'>) {
  const {selection, ...filter} = route.params;
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const {dispositions} = useWorkspaceSettings();
  const isSupervisor = useHasRole('supervisor');
  const {callingBlock} = useStartCall();
  const {summary} = useFilterLabels(filter);
  const records = usePagedCollection('kpiRecords', buildRecordQuery(filter, selection));
  const category = 'category' in selection ? selection.category : null;
  const title =
    'category' in selection
      ? t(`insights.categories.${selection.category}`)
      : getDispositionLabel(dispositions, selection.dispositionId);
  const hasCallBack = records.data?.some(({outcome}) => outcome !== 'answered');

  function renderRecord(record: KpiRecord) {
    // An agent cannot read a call that only rang them.
    const canOpenCall = isSupervisor || record.outcome === 'answered';
    const openCall = () => navigation.navigate('CallDetail', {callId: record.callId});
    return (
      <KpiRecordRow
        record={record}
        isOutcomeVisible={record.outcome !== category}
        onPress={canOpenCall ? openCall : undefined}
      />
    );
  }

  return (
    <Screen title={title} subtitle={summary} layout="fixed">
      <PagedDayList
        query={records}
        getTime={({countedAt}) => countedAt}
        timezone={timezone}
        header={hasCallBack && callingBlock && <CallingBlockBanner />}
        renderItem={renderRecord}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={
          <EmptyView
            illustration="calls"
            title={t('insights.calls.emptyTitle')}
            message={t('insights.calls.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
