import {useTranslation} from 'react-i18next';

import type {RouteProps} from '@core/registry';
import {useMirroredCall} from '@features/history';
import {QueryView, Screen} from '@shared/components';

import {CallHeaderActions} from '../components/CallHeaderActions';
import {CallReview} from '../components/CallReview';
import {CallReviewSkeleton} from '../components/CallReviewSkeleton';

export function CallDetailScreen({route}: RouteProps<'CallDetail'>) {
  const {t} = useTranslation();
  const {callId, startMs} = route.params;
  const query = useMirroredCall(callId);
  return (
    <Screen
      title={t('callDetail.title')}
      layout="fixed"
      actions={query.data && <CallHeaderActions call={query.data} />}>
      <QueryView query={query} skeleton={<CallReviewSkeleton />}>
        {call => <CallReview key={call.id} call={call} startMs={startMs} />}
      </QueryView>
    </Screen>
  );
}
