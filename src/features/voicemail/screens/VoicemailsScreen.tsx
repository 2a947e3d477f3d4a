import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useWorkspace} from '@core/workspace';
import {EmptyView, ListSkeleton, PagedDayList, Screen, SegmentedControl} from '@shared/components';

import {VoicemailRow} from '../components/VoicemailRow';
import {VoicemailSheet} from '../components/VoicemailSheet';
import {useVoicemails} from '../hooks/useVoicemails';

const FILTERS = ['new', 'handled'] as const;

export function VoicemailsScreen({route, navigation}: RouteProps<'Voicemails'>) {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('new');
  const query = useVoicemails({isHandled: filter === 'handled'});

  const toolbar = (
    <SegmentedControl
      label={t('voicemail.title')}
      options={FILTERS.map(value => ({value, label: t(`voicemail.filters.${value}`)}))}
      value={filter}
      onChange={setFilter}
    />
  );
  const emptyView = (
    <EmptyView
      illustration="voicemail"
      title={t(`voicemail.empty.${filter}.title`)}
      message={t(`voicemail.empty.${filter}.message`)}
    />
  );

  return (
    <Screen title={t('voicemail.title')} layout="fixed" toolbar={toolbar}>
      <PagedDayList
        key={filter}
        query={query}
        getTime={({receivedAt}) => receivedAt}
        timezone={timezone}
        skeleton={<ListSkeleton leading="avatar" />}
        empty={emptyView}
        renderItem={voicemail => (
          <VoicemailRow
            voicemail={voicemail}
            onPress={() => navigation.setParams({voicemailId: voicemail.id})}
          />
        )}
      />
      <VoicemailSheet
        voicemailId={route.params?.voicemailId}
        onClose={() => navigation.setParams({voicemailId: undefined})}
      />
    </Screen>
  );
}
