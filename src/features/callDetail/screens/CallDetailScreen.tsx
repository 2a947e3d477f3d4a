import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useMirroredCall} from '@features/history';
import {CardSkeleton, QueryView, Screen} from '@shared/components';

import {CallHeaderActions} from '../components/CallHeaderActions';
import {CallReview} from '../components/CallReview';

const SKELETON_HEIGHTS = [160, 140, 260];

export function CallDetailScreen({route}: RouteProps<'CallDetail'>) {
  const {t} = useTranslation();
  const {callId, startMs} = route.params;
  const query = useMirroredCall(callId);
  return (
    <Screen
      title={t('callDetail.title')}
      layout="fixed"
      actions={query.data && <CallHeaderActions call={query.data} />}>
      <QueryView
        query={query}
        skeleton={SKELETON_HEIGHTS.map(height => (
          <CardSkeleton key={height} height={height} />
        ))}>
        {call => <CallReview key={call.id} call={call} startMs={startMs} />}
      </QueryView>
    </Screen>
  );
}
